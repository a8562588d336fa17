import { getProductLabel } from "@drumside/domain/products/product.js";
import AppText from "../../components/AppText.js";
import { useNamedRecords } from "./useNamedRecords.js";

/** The order lines of a change that no other screen shows. */
export default function ChangeLines({ lines }) {
  const records = useNamedRecords();
  const texts = lines.flatMap(({ productId, qty }) => {
    const product = records.get("products", productId);
    return product ? `${qty} × ${getProductLabel(product)}` : [];
  });
  if (texts.length === 0) return null;
  return <AppText selectable>{texts.join("\n")}</AppText>;
}
