import {
  formatQuantity,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { joinDetails } from "../../utils/joinDetails.js";

/** Such as "6 × House Espresso, 1 kg · Filter". */
export function describeLine(records, { productId, grind, qty }) {
  const product = records.get("products", productId);
  return joinDetails(
    `${formatQuantity(qty, product)} × ${product ? getProductLabel(product) : "Unknown product"}`,
    grind,
  );
}
