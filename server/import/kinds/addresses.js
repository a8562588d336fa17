import _ from "lodash";
import { isPlaceholder } from "../cells/cellText.js";
import ADDRESS from "./addresses.json" with { type: "json" };

const SAME_AS_MAIN = /^same( as .*)?$/i;

// Such as "01067", "6XN" or "MA".
const POSTCODE_OR_REGION = /\S*\d\S*|(?<!\S)[A-Z]{2,3}(?!\S)/g;

/** Every part ranks its `prefixes` alike, so all parts come from the same address. */
function defineParts(prefixes, labelPrefix) {
  const parts = _.map(ADDRESS.parts, (text, part) => {
    const names = text.split(", ");
    const addPrefix = (prefix) => names.map((name) => `${prefix} ${name}`);
    const headers = prefixes.flatMap(addPrefix).join(", ");
    const label = _.capitalize(labelPrefix + names[0]);
    return { part, label, headers, type: ADDRESS.types[part] };
  });
  return _.keyBy(parts, ({ part }) => _.camelCase(labelPrefix + part));
}

const MAIN_FIELDS = defineParts(ADDRESS.mainPrefixes, "");
const DELIVERY_FIELDS = defineParts(ADDRESS.deliveryPrefixes, "delivery ");

export const ADDRESS_FIELDS = { ...MAIN_FIELDS, ...DELIVERY_FIELDS };

const isFilled = (text) => Boolean(text) && !isPlaceholder(text);
const isMain = (field) => field in MAIN_FIELDS;

/** The fields of a row's delivery address, or else of its main one, in the file's order. */
function chooseFields({ deliveryAddress: street }, { columns }) {
  const names = [...columns.keys()].filter((field) => field in ADDRESS_FIELDS);
  const fields = _.sortBy(names, (field) => columns.get(field).index);
  if (!columns.has("address") || !columns.has("deliveryAddress")) return fields;
  const [main, delivery] = _.partition(fields, isMain);
  if (!isFilled(street) || SAME_AS_MAIN.test(street)) return main;
  // In "Billing address,Delivery address,City", both streets share the city.
  const later = fields.slice(fields.indexOf("deliveryAddress") + 1);
  const isShared = later.every(isMain) && !later.includes("address");
  return isShared ? [...delivery, ...later] : delivery;
}

const getPlaceName = (text) => text.replace(POSTCODE_OR_REGION, "").trim();

/** A whole address often has a City column beside it. "York Road" is not York. */
const isInStreet = (street, part, text) =>
  _.tail(street?.split(/[,\n]/)).some((segment) =>
    ["suburb", "city"].includes(part)
      ? getPlaceName(segment) === getPlaceName(text)
      : segment.includes(text),
  );

/** A row without a street, such as "Code,City", does not replace a `storedAddress`. */
export function joinAddress(values, sources, storedAddress) {
  const parts = {};
  for (const field of chooseFields(values, sources)) {
    const { part } = ADDRESS_FIELDS[field];
    if (isFilled(values[field])) parts[part] = values[field];
  }
  if (storedAddress && !parts.address) return undefined;
  if (_.size(parts) <= 1) return Object.values(parts)[0];
  const isNew = (part) =>
    ADDRESS.lines[0].includes(part) ||
    !isInStreet(parts.address, part, parts[part]);
  const names = Object.keys(parts).filter(isNew);
  const joinLine = (line) => _.at(parts, _.intersection(names, line)).join(" ");
  return _.compact(ADDRESS.lines.map(joinLine)).join("\n");
}
