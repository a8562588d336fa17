import { isPlaceholder } from "../cells/cellText.js";
import { createCodeParser, createTextParser } from "../cells/textTypes.js";

// Every part ranks its prefixes alike, so all parts come from the same address.
// "po" and "sa" are the postal and street addresses of accounting exports.
const PREFIXES = [
  "delivery",
  "shipping",
  "ship to",
  "",
  "default address",
  "billing",
  "bill to",
  "po",
  "sa",
];

const STREET_FIELDS = ["address", "houseNumber"];
const FURTHER_LINES = [
  ["addressLine2"],
  ["postcode", "city", "region"],
  ["country"],
];

function definePart(label, names, createParser = createTextParser) {
  const headers = PREFIXES.flatMap((prefix) =>
    names.map((name) => `${prefix} ${name}`),
  ).join(", ");
  return { label, headers, createParser, isRare: true };
}

export const ADDRESS_FIELDS = {
  address: {
    ...definePart("Address", [
      "address",
      "street address",
      "street",
      "address line 1",
      "address 1",
      "street 1",
    ]),
    isRare: false,
  },
  houseNumber: definePart("House number", ["house number", "street number"]),
  addressLine2: definePart("Address line 2", [
    "address line 2",
    "address 2",
    "street 2",
  ]),
  postcode: definePart(
    "Postcode",
    ["postcode", "postal code", "zip", "zip code"],
    createCodeParser,
  ),
  city: definePart("City", ["city", "town", "town/city"]),
  region: definePart("State or region", [
    "state or region",
    "region",
    "state",
    "province",
    "county",
  ]),
  country: definePart("Country", ["country"]),
};

/**
 * A row's address parts as one text, or undefined. Parts that share a line keep
 * the order of `mappedFields`, because that order differs between countries.
 */
export function joinAddress(values, mappedFields) {
  const listParts = (fields) =>
    mappedFields
      .filter((field) => fields.includes(field))
      .map((field) => values[field])
      .filter((part) => part && !isPlaceholder(part));
  // A whole address often has a City column beside it, for sorting.
  const textAfterStreet = values.address?.replace(/^[^,\n]*/, "") ?? "";
  const furtherLines = FURTHER_LINES.map((fields) =>
    listParts(fields).filter((part) => !textAfterStreet.includes(part)),
  );
  const lines = [listParts(STREET_FIELDS), ...furtherLines].map((parts) =>
    parts.join(" "),
  );
  return lines.filter(Boolean).join("\n") || undefined;
}
