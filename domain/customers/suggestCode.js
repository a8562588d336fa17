import { normalizeSearchText } from "../values/search.js";

const MAX_WORD_COUNT = 2;
const MAX_WORD_LENGTH = 10;

/**
 * An unused code for `name`: "Café Ölmühle" gives CAFE-OLMUHLE. It is ASCII so
 * that Code128 can encode it; a name in another script gets a number.
 */
export function suggestCode(name, isTaken) {
  if (name.trim() === "") return "";
  const text = normalizeSearchText(name).replace(/['’]/g, "");
  const stem = (text.match(/[a-z0-9]+/g) ?? [])
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH).toUpperCase())
    .join("-");

  function formatCode(number) {
    if (stem === "") return String(number).padStart(4, "0");
    return number === 1 ? stem : `${stem}-${number}`;
  }

  let number = 1;
  while (isTaken(formatCode(number))) number++;
  return formatCode(number);
}
