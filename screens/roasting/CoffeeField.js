import { hasOwnStock } from "@drumside/domain/products/coffee.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import PickerField from "../../components/form/PickerField.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { useRecords } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import NewCoffeeSheet from "./Coffees/NewCoffeeSheet.js";

const describeItem = (product) => ({
  title: getProductLabel(product),
  subtitle: product.sku,
});

/** `includesArchived` is for looking something up, so it offers no new coffee. */
export default function CoffeeField({
  name = "productId",
  isEligible = hasOwnStock,
  includesArchived,
  ...fieldProps
}) {
  const openSheet = useSheet();
  const createAction = {
    label: "New coffee",
    create: () => openSheet(NewCoffeeSheet),
  };
  const products = useRecords("products");
  const picker = useRecordPicker("products", {
    title: "Choose a coffee",
    noun: "coffees",
    isEligible,
    describeItem,
    ...(includesArchived
      ? { items: products.filter(isEligible) }
      : { createAction }),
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
