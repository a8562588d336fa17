import { ATTENTION_SOURCES } from "./attentionSources.js";

/** Each source that has something to show, with its `items`. */
export function listAttentionSections(derive, calendar) {
  return ATTENTION_SOURCES.map((source) => ({
    ...source,
    items: derive(source.listItems, calendar),
  })).filter(({ items }) => items.length > 0);
}
