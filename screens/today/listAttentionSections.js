import { ATTENTION_SOURCES, listSourceItems } from "./attentionSources.js";

/** Each source that has something to show, with its `items`. */
export function listAttentionSections(state, calendar) {
  return ATTENTION_SOURCES.map((source) => ({
    ...source,
    items: listSourceItems(source, state, calendar),
  })).filter(({ items }) => items.length > 0);
}
