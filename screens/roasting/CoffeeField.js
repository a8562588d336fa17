import { hasOwnStock } from "@drumside/domain/products/coffee.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import PickerField from "../../components/form/PickerField.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";

const describeItem = (product) => ({
  title: getProductLabel(product),
  subtitle: product.sku,
});

export default function CoffeeField({
  name = "productId",
  isEligible = hasOwnStock,
  ...fieldProps
}) {
  const picker = useRecordPicker("products", {
    title: "Choose a coffee",
    noun: "coffees",
    isEligible,
    describeItem,
  });
  return (
    <PickerField
      name={name}
      label="Coffee"
      placeholder="Choose a coffee"
      picker={picker}
      {...fieldProps}
    />
  );
}
