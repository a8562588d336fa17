import { hasOwnStock } from "@drumside/domain/products/coffee.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import PickerField from "../../components/form/PickerField.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { useSheet } from "../../hooks/useSheet.js";
import NewCoffeeSheet from "./Coffees/NewCoffeeSheet.js";

const describeItem = (product) => ({
  title: getProductLabel(product),
  subtitle: product.sku,
});

export default function CoffeeField({
  name = "productId",
  isEligible = hasOwnStock,
  ...fieldProps
}) {
  const openSheet = useSheet();
  const picker = useRecordPicker("products", {
    title: "Choose a coffee",
    noun: "coffees",
    isEligible,
    describeItem,
    createAction: {
      label: "New coffee",
      create: () => openSheet(NewCoffeeSheet),
    },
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
