import NewRecordSheet from "../../../components/records/NewRecordSheet.js";
import {
  PRODUCT_FORM,
  USUAL_PACK_UNITS,
} from "../../../components/records/productForm.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

/** Returns `addPack(coffee)`, which opens the form of a new pack of `coffee`. */
export function useAddPack() {
  const openSheet = useSheet();
  const unit = USUAL_PACK_UNITS[useRoastery().weightUnit];
  return ({ id, name, taxRatePct, accountCode }) =>
    openSheet(NewRecordSheet, {
      noun: "pack size",
      definition: {
        ...PRODUCT_FORM,
        emptyFields: {
          ...PRODUCT_FORM.emptyFields,
          name,
          unit,
          coffeeId: id,
          taxRatePct,
          accountCode,
        },
      },
    });
}
