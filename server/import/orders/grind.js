import { splitSize } from "../cells/packSizes.js";
import { normalizeName } from "../plan/Catalog.js";

const WHOLE_BEAN = /^(whole ?beans?|beans?|whole|unground)$/i;

const GRIND =
  /\b(ground|grind|espresso|filter|french press|cafeti[eè]re|plunger|aeropress|v60|chemex|moka|stove ?top|pour[ -]?over|drip|cold brew|turkish|coarse|fine)\b/i;

const isGrind = (option) => WHOLE_BEAN.test(option) || GRIND.test(option);

export const normalizeGrind = (grind) =>
  !grind || WHOLE_BEAN.test(grind) ? null : grind;

/** Splits a shop's "House - 250g / Filter" into its title and its options. */
function splitVariant(lineName) {
  const [, title = lineName, variant = ""] =
    lineName.match(/^(.+) - (.+)$/s) ?? [];
  return { title, options: variant.split(/ \/ |, /).filter(Boolean) };
}

/** The name of a shop's line without its grind, which is no part of the product. */
export function removeGrind(lineName) {
  const { title, options } = splitVariant(lineName);
  const kept = options.flatMap((option) => {
    const { name, unit } = splitSize(option);
    if (!isGrind(name)) return option;
    return unit ? option.replace(name, "").trim() : [];
  });
  return kept.length > 0 ? `${title} - ${kept.join(" / ")}` : title;
}

/** The grind among the options of a shop's line. One that may be a grind is asked about. */
export function findGrind({ productName = "", variant }, product, questions) {
  // WooCommerce writes "size: 250g | grind: Filter".
  const labelledGrind = variant?.match(/grind[^:|]*: ?([^|]+)/i)?.[1].trim();
  if (labelledGrind) return labelledGrind;
  if (!product.isCoffee || productName === product.name) return undefined;
  const options = splitVariant(productName)
    .options.map((option) => splitSize(option).name)
    .filter((option) => /\p{L}{3}/u.test(option) && !/^bags?$/i.test(option));
  const isAnsweredAsGrind = (option) =>
    !normalizeName(product.name).includes(normalizeName(option)) &&
    questions.ask("grind", { option, productName }) === "yes";
  return options.find(isGrind) ?? options.find(isAnsweredAsGrind);
}
