import NewRecordSheet from "../../../components/records/NewRecordSheet.js";
import { PRODUCT_FORM } from "../../../components/records/productForm.js";
import { useSheet } from "../../../hooks/useSheet.js";

/** Returns `addPack(coffee)`, which opens the form of a new pack of `coffee`. */
export function useAddPack() {
  const openSheet = useSheet();
  return ({ id, name }) =>
    openSheet(NewRecordSheet, {
      noun: "pack size",
      definition: {
        ...PRODUCT_FORM,
        emptyFields: { ...PRODUCT_FORM.emptyFields, name, coffeeId: id },
      },
    });
}
