import {
  hasOwnStock,
  listProductsInUse,
} from "@drumside/domain/products/coffee.js";
import { getCoffeeLabel } from "@drumside/domain/products/product.js";
import PickerField from "../../components/form/PickerField.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { useRecords } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import NewCoffeeSheet from "./Coffees/NewCoffeeSheet.js";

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
  const describeItem = (coffee) => ({
    title: getCoffeeLabel(
      coffee,
      products.filter(({ coffeeId }) => coffeeId === coffee.id),
    ),
    subtitle: coffee.sku,
  });
  const picker = useRecordPicker("products", {
    title: "Choose a coffee",
    noun: "coffees",
    describeItem,
    ...(includesArchived
      ? { items: products.filter(isEligible) }
      : {
          items: listProductsInUse(products).filter(isEligible),
          createAction,
        }),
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
