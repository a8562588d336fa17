import { camelCase } from "change-case";
import {
  createCodeParser,
  createCountryParser,
  createTextParser,
} from "../cells/textTypes.js";

// Every part ranks its prefixes alike, so all parts come from the same address.
// "po" and "sa" are the postal and street addresses of accounting exports.
const MAIN_PREFIXES = ["", "default address", "billing", "bill to", "po"];
const DELIVERY_PREFIXES = ["delivery", "shipping", "ship to", "sa"];

/** The header names of each part. The first is also its label. */
const PART_NAMES = {
  address: [
    "Address",
    "street address",
    "street",
    "address line 1",
    "address 1",
    "street 1",
  ],
  houseNumber: ["House number", "street number"],
  addressLine2: ["Address line 2", "address 2", "street 2"],
  addressLine3: ["Address line 3", "address 3", "street 3"],
  addressLine4: ["Address line 4", "address 4", "street 4"],
  postcode: ["Postcode", "postal code", "zip", "zip code", "zip/postal code"],
  suburb: ["Suburb"],
  city: ["City", "town", "town/city"],
  region: [
    "State or region",
    "region",
    "state",
    "province",
    "county",
    "state/province",
    "province code",
  ],
  country: ["Country", "country code", "country/region"],
};

const PART_TYPES = { postcode: createCodeParser, country: createCountryParser };

function definePart(part, label, prefixes) {
  const headers = prefixes
    .flatMap((prefix) => PART_NAMES[part].map((name) => `${prefix} ${name}`))
    .join(", ");
  const createParser = PART_TYPES[part] ?? createTextParser;
  return { part, label, headers, createParser, isRare: true };
}

export const MAIN_FIELDS = Object.fromEntries(
  Object.entries(PART_NAMES).map(([part, [label]]) => [
    part,
    definePart(part, label, MAIN_PREFIXES),
  ]),
);

export const DELIVERY_FIELDS = Object.fromEntries(
  Object.entries(PART_NAMES).map(([part, [label]]) => [
    camelCase(`delivery ${part}`),
    definePart(part, `Delivery ${label.toLowerCase()}`, DELIVERY_PREFIXES),
  ]),
);

export const ADDRESS_FIELDS = {
  ...MAIN_FIELDS,
  ...DELIVERY_FIELDS,
  address: { ...MAIN_FIELDS.address, isRare: false },
};

const HOUSE_NUMBER_FIELDS = {
  address: "houseNumber",
  deliveryAddress: "deliveryHouseNumber",
};

/** "No." next to a bare street name is the house number, unless it is the first column. */
export function matchHouseNumbers(columns) {
  for (const { words, texts, matches, index } of columns) {
    if (words.at(-1) !== "street" || /\b\d+[a-z]?\b/i.test(texts[0])) continue;
    const field = HOUSE_NUMBER_FIELDS[Object.keys(matches)[0]];
    const neighbour = [
      columns[index + 1],
      index > 1 && columns[index - 1],
    ].find((column) => column?.words?.join() === "number");
    if (field && neighbour) neighbour.matches = { [field]: { rank: 1 } };
  }
}
