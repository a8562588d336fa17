import { camelCase } from "change-case";
import { isPlaceholder } from "../cells/cellText.js";
import { createCodeParser, createTextParser } from "../cells/textTypes.js";

// Every part ranks its prefixes alike, so all parts come from the same address.
// "po" and "sa" are the postal and street addresses of accounting exports.
const MAIN_PREFIXES = ["", "default address", "billing", "bill to", "po", "sa"];
const DELIVERY_PREFIXES = ["delivery", "shipping", "ship to"];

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
  postcode: ["Postcode", "postal code", "zip", "zip code"],
  city: ["City", "town", "town/city"],
  region: ["State or region", "region", "state", "province", "county"],
  country: ["Country"],
};

const LINES = [
  ["address", "houseNumber"],
  ["addressLine2"],
  ["postcode", "city", "region"],
  ["country"],
];

const SAME_AS_MAIN = /^same( as .*)?$/i;

// Such as "01067", "6XN" or "MA".
const POSTCODE_OR_REGION_WORD = /\d|^[A-Z]{2,3}$/;

function definePart(part, label, prefixes) {
  const headers = prefixes
    .flatMap((prefix) => PART_NAMES[part].map((name) => `${prefix} ${name}`))
    .join(", ");
  const createParser =
    part === "postcode" ? createCodeParser : createTextParser;
  return { part, label, headers, createParser, isRare: label !== "Address" };
}

const MAIN_FIELDS = Object.fromEntries(
  Object.entries(PART_NAMES).map(([part, [label]]) => [
    part,
    definePart(part, label, MAIN_PREFIXES),
  ]),
);

const DELIVERY_FIELDS = Object.fromEntries(
  Object.entries(PART_NAMES).map(([part, [label]]) => [
    camelCase(`delivery ${part}`),
    definePart(part, `Delivery ${label.toLowerCase()}`, DELIVERY_PREFIXES),
  ]),
);

export const ADDRESS_FIELDS = { ...MAIN_FIELDS, ...DELIVERY_FIELDS };

const isFilled = (text) => Boolean(text) && !isPlaceholder(text);

/** With a single street column, every part belongs to that one address. */
function chooseAddressFields({ deliveryAddress }, mappedFields) {
  const hasTwoStreets =
    mappedFields.includes("address") &&
    mappedFields.includes("deliveryAddress");
  if (!hasTwoStreets) return ADDRESS_FIELDS;
  return isFilled(deliveryAddress) && !SAME_AS_MAIN.test(deliveryAddress)
    ? DELIVERY_FIELDS
    : MAIN_FIELDS;
}

/**
 * A Map of the texts of a row's delivery address, or else its main one, by part.
 * It keeps the order of `mappedFields`, which differs between countries.
 */
export function listAddressParts(values, mappedFields) {
  const fields = chooseAddressFields(values, mappedFields);
  return new Map(
    mappedFields
      .filter((field) => field in fields && isFilled(values[field]))
      .map((field) => [fields[field].part, values[field]]),
  );
}

const removePostcodeAndRegion = (text) =>
  text
    .split(" ")
    .filter((word) => word && !POSTCODE_OR_REGION_WORD.test(word))
    .join(" ");

/** A whole address often has a City column beside it. "York Road" is not York. */
function isInAddress(address = "", part, text) {
  const [, ...segments] = address.split(/[,\n]/);
  return segments.some((segment) =>
    part === "city"
      ? removePostcodeAndRegion(segment) === removePostcodeAndRegion(text)
      : segment.includes(text),
  );
}

/** The result of `listAddressParts` as one text, or undefined. */
export function joinAddress(parts) {
  const [streetLine] = LINES;
  const entries = [...parts].filter(
    ([part, text]) =>
      streetLine.includes(part) ||
      !isInAddress(parts.get("address"), part, text),
  );
  const lines = LINES.map((line) =>
    entries
      .filter(([part]) => line.includes(part))
      .map(([, text]) => text)
      .join(" "),
  );
  return lines.filter(Boolean).join("\n") || undefined;
}
