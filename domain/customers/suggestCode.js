import { normalizeSearchText } from "../values/search.js";

const MAX_WORD_COUNT = 2;
const MAX_WORD_LENGTH = 10;

/**
 * The `number`th code for `name`: "Café Ölmühle" gives CAFE-OLMUHLE, then
 * CAFE-OLMUHLE-2. It is ASCII so that Code128 can encode it; a name in another
 * script gets only the number.
 */
export function formatSuggestedCode(name, number) {
  const text = normalizeSearchText(name);
  const stem = (text.match(/[a-z0-9]+/g) ?? [])
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH).toUpperCase())
    .join("-");
  if (stem === "") return String(number).padStart(4, "0");
  return number === 1 ? stem : `${stem}-${number}`;
}

/** The first code for `name` that is not taken. */
export function suggestCode(name, isTaken) {
  if (name.trim() === "") return "";
  let number = 1;
  while (isTaken(formatSuggestedCode(name, number))) number++;
  return formatSuggestedCode(name, number);
}
