import { listContainingBlends } from "@drumside/domain/products/blendRecipe.js";
import { getProductRole } from "@drumside/domain/products/coffee.js";
import { useWatch } from "react-hook-form";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import ComponentListField from "../ComponentListField.js";

/** The form's `blendOf`. It offers no coffee that would make the blend contain itself. */
export default function BlendOfField({ renderAmount }) {
  const records = useRecordSet();
  const ownId = useWatch({ name: "id" });
  const containingIds = listContainingBlends(records, [ownId]).map(
    ({ id }) => id,
  );
  const picker = useRecordPicker("products", {
    title: "Choose a coffee",
    noun: "coffees",
    emptyMessage: "Add the coffees of the blend first, each with its lots.",
    isEligible: (product) =>
      getProductRole(product) === "coffee" &&
      product.id !== ownId &&
      !containingIds.includes(product.id),
  });
  return (
    <ComponentListField
      name="blendOf"
      idField="coffeeId"
      label="Coffee"
      picker={picker}
      defaultItem={{ parts: "1" }}
      renderAmount={renderAmount}
    />
  );
}
