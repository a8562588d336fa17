import removeAccents from "remove-accents";

// Apostrophes are dropped: people omit them, and an iPhone's keyboard types ’.
const EQUIVALENTS = { ß: "ss", ς: "σ", "'": "", "’": "", "‘": "" };

export function normalizeSearchText(text) {
  if (/^[ -&(-~]*$/.test(text)) return text.toLowerCase();
  const unmarked = text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");
  // The library covers letters such as ł and ø, which have no combining mark.
  return removeAccents(unmarked.normalize("NFC"))
    .toLowerCase()
    .replace(/[ßς'’‘]/g, (character) => EQUIVALENTS[character]);
}

export function splitSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

export const hasEveryTerm = (text, terms) =>
  terms.every((term) => text.includes(term));

/** Returns `record => normalized text`, cached because records are immutable. */
function createSearchTextGetter(getFields) {
  const textByRecord = new WeakMap();
  return function getSearchText(record) {
    let text = textByRecord.get(record);
    if (text === undefined) {
      text = normalizeSearchText(getFields(record).join(" "));
      textByRecord.set(record, text);
    }
    return text;
  };
}

/** Returns `(records, query) => records` whose fields contain every term. */
export function createSearch(getFields) {
  const getSearchText = createSearchTextGetter(getFields);
  return function searchRecords(records, query) {
    const terms = splitSearchTerms(query);
    if (terms.length === 0) return records;
    return records.filter((record) =>
      hasEveryTerm(getSearchText(record), terms),
    );
  };
}
