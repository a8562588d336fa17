// Whole numbers as fixed-width digits in printable ASCII: under half their JSON.

const BASE = 92;
const ZERO_CODE = "#".charCodeAt(0);

export function encodeIndexes(indexes) {
  const maxIndex = indexes.reduce((max, index) => Math.max(max, index), 0);
  const placeValues = [1];
  while (placeValues[0] * BASE <= maxIndex) {
    placeValues.unshift(placeValues[0] * BASE);
  }
  let text = "";
  for (const index of indexes) {
    for (const placeValue of placeValues) {
      const digit = Math.floor(index / placeValue) % BASE;
      text += String.fromCharCode(ZERO_CODE + digit);
    }
  }
  return text;
}

/** The items of `values` at the `count` indexes in `text`. */
export function lookUpIndexes(text, count, values) {
  const width = text.length / count;
  const items = [];
  for (let start = 0; start < text.length; start += width) {
    let index = 0;
    for (let offset = start; offset < start + width; offset++) {
      index = index * BASE + text.charCodeAt(offset) - ZERO_CODE;
    }
    items.push(values[index]);
  }
  return items;
}
