import { isPlaceholder } from "../cells/cellText.js";
import {
  ADDRESS_FIELDS,
  DELIVERY_FIELDS,
  MAIN_FIELDS,
} from "./addressFields.js";

const LINES = [
  ["address", "houseNumber"],
  ["addressLine2"],
  ["addressLine3"],
  ["addressLine4"],
  ["postcode", "suburb", "city", "region"],
  ["country"],
];

const SAME_AS_MAIN = /^same( as .*)?$/i;

// Such as "01067", "6XN" or "MA".
const POSTCODE_OR_REGION_WORD = /\d|^[A-Z]{2,3}$/;

const isFilled = (text) => Boolean(text) && !isPlaceholder(text);

/** In "Billing address,Delivery address,City", both streets share the city. */
function listDeliveryFields(mappedFields) {
  const laterFields = mappedFields.slice(
    mappedFields.indexOf("deliveryAddress") + 1,
  );
  const hasSharedParts = !laterFields.some(
    (field) => field === "address" || field in DELIVERY_FIELDS,
  );
  const sharedFields = hasSharedParts
    ? laterFields.filter((field) => field in MAIN_FIELDS)
    : [];
  return [...Object.keys(DELIVERY_FIELDS), ...sharedFields];
}

/** With a single street column, every part belongs to that one address. */
function chooseAddressFields({ deliveryAddress }, mappedFields) {
  const hasTwoStreets =
    mappedFields.includes("address") &&
    mappedFields.includes("deliveryAddress");
  if (!hasTwoStreets) return Object.keys(ADDRESS_FIELDS);
  return isFilled(deliveryAddress) && !SAME_AS_MAIN.test(deliveryAddress)
    ? listDeliveryFields(mappedFields)
    : Object.keys(MAIN_FIELDS);
}

/**
 * A Map of the texts of a row's delivery address, or else its main one, by part.
 * It keeps the order of `mappedFields`, which differs between countries.
 */
export function listAddressParts(values, mappedFields) {
  const fields = chooseAddressFields(values, mappedFields);
  return new Map(
    mappedFields
      .filter((field) => fields.includes(field) && isFilled(values[field]))
      .map((field) => [ADDRESS_FIELDS[field].part, values[field]]),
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
    ["suburb", "city"].includes(part)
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
