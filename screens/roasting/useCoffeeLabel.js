import { getCoffeeLabel } from "@drumside/domain/products/product.js";
import { useRecord, useRecordsWhere } from "../../hooks/useRecords.js";

export function useCoffeeLabel(productId) {
  const coffee = useRecord("products", productId);
  const packs = useRecordsWhere("products", "coffeeId", productId);
  return coffee ? getCoffeeLabel(coffee, packs) : "";
}
