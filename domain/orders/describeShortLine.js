import { formatQuantity } from "../products/product.js";

const REMAINDER_TEXTS = {
  follow: "to follow",
  drop: "not sent",
  substitute: "swapped",
};

/** Such as "5 to follow", for the ordered `line` of `product`. */
export function describeShortLine(line, { packedQty, remainder }, product) {
  const quantity = formatQuantity(line.qty - packedQty, product);
  return `${quantity} ${REMAINDER_TEXTS[remainder]}`;
}
