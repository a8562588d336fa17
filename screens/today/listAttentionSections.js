import { ATTENTION_SOURCES } from "./attentionSources.js";

/** Each source that has something to show, with its `items`. */
export function listAttentionSections(records, calendar) {
  return ATTENTION_SOURCES.map((source) => ({
    ...source,
    items: source.listItems(records, calendar),
  })).filter(({ items }) => items.length > 0);
}
