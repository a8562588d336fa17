import { getGrindLabel } from "../orders/orderLines.js";
import { getUnitLabel } from "../products/units.js";
import { getComparator } from "../records/kinds.js";
import { getSentLines } from "../shelf/getSentLines.js";
import { listSharingProductIds } from "../shelf/shelves.js";
import { isSoldInBags } from "./productFields.js";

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

export const hasPacks = (records, order) =>
  getSentLines(order).some(({ productId }) =>
    isSoldInBags(records.get("products", productId)),
  );
