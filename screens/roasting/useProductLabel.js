import { getProductLabel } from "@drumside/domain/products/product.js";
import { useRecord } from "../../hooks/useRecords.js";

export function useProductLabel(productId) {
  const product = useRecord("products", productId);
  return product ? getProductLabel(product) : "";
}
