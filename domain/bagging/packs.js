import { getGrindLabel } from "../orders/orderLines.js";
import { listCoffeeBatches } from "../packing/draws.js";
import { getUnitLabel } from "../products/units.js";
import { getComparator } from "../records/kinds.js";
import { getSentLines } from "../shelf/getSentLines.js";
import { listSharingProductIds } from "../shelf/shelves.js";
import { getShelfLifeDays, isSoldInBags } from "./productFields.js";

/** The products in whose bags the coffee `productId` is sold. */
export const listPacks = (records, productId) =>
  listSharingProductIds(records, productId)
    .map((id) => records.get("products", id))
    .filter(isSoldInBags)
    .sort(getComparator("products"));

/** Such as "250 g". The size never wraps. */
export const getPackLabel = ({ unit }) =>
  getUnitLabel(unit).replace(" ", "\u00a0");

/** Such as "40 × 250 g", followed by the grind unless that is whole bean. */
export function describeBags(records, bags) {
  const size = getPackLabel(records.get("products", bags.productId));
  const grind = bags.grind === null ? "" : ` ${getGrindLabel(bags)}`;
  return `${bags.qty}\u00a0×\u00a0${size}${grind}`;
}

export const wasBagged = ({ history }) => history.some(({ bag }) => bag);

const isLabelled = (records, product) =>
  product.ean !== null ||
  getShelfLifeDays(records, product) !== null ||
  listCoffeeBatches(records, product.id).some(wasBagged);

/** Whether the roastery has started to bag or label a pack of `order`. */
export const hasLabelledPacks = (records, order) =>
  getSentLines(order)
    .map(({ productId }) => records.get("products", productId))
    .some((product) => isSoldInBags(product) && isLabelled(records, product));
