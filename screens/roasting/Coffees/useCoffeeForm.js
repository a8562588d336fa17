import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  COFFEE_DEFAULTS,
  getProductRole,
} from "@drumside/domain/products/coffee.js";
import {
  createProduct,
  updateProduct,
} from "@drumside/domain/products/product.js";
import { useState } from "react";
import {
  parseUnitValues,
  toUnitValues,
} from "../../../components/records/PackSizeFields.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { pickChangedFields } from "../../../utils/pickChangedFields.js";

const NEW_COFFEE = {
  ...COFFEE_DEFAULTS,
  name: "",
  sku: "",
  unitPrice: null,
};

/** Resets the fields that the chosen role does not use. */
function getCoffeeFields(values) {
  const { role, coffeeId, recipe, blendOf, isMixed, roastLossPct, drumLoadKg } =
    values;
  // The rest stays as it is stored, in case that was a mistake.
  if (role === "notCoffee") return { isCoffee: false, coffeeId: null };
  const usesFullLoads = values.usesFullLoads && drumLoadKg !== null;
  const minLoadKg = usesFullLoads ? null : values.minLoadKg;
  const roasting = { roastLossPct, drumLoadKg, minLoadKg, usesFullLoads };
  const fieldsByRole = {
    coffee: isMixed ? { blendOf } : { recipe, ...roasting },
    // The schema accepts null, but refuses an empty id with the field's message.
    pack: { coffeeId: coffeeId ?? "" },
  };
  return { ...COFFEE_DEFAULTS, ...fieldsByRole[role] };
}

/** A blend without coffees would be stored as a coffee that has lost its lots. */
function assertHasComponents({ role, isMixed, blendOf }) {
  if (role === "coffee" && isMixed && blendOf.length === 0) {
    throw new Refusal("invalid_input", "Add the coffees of this blend");
  }
}

export function useCoffeeForm({ product, failedChange, onSaved }) {
  const [base] = useState(product);
  const newCoffee = { ...NEW_COFFEE, unit: useRoastery().weightUnit };
  const initialProduct = { ...(base ?? newCoffee), ...failedChange?.payload };
  // An edit has no unit input, so errors about `unit` must reach its footer.
  const { unit, ...initialValues } = initialProduct;

  function toFields(values) {
    assertHasComponents(values);
    const fields = getCoffeeFields(values);
    if (!base) return { ...values, ...fields, unit: parseUnitValues(values) };
    const edits = { id: base.id, ...pickChangedFields(initialProduct, fields) };
    const { baseLists = { recipe: base.recipe } } = failedChange?.payload ?? {};
    return edits.recipe ? { ...edits, baseLists } : edits;
  }

  return useCommandForm({
    command: base ? updateProduct : createProduct,
    defaultValues: {
      ...initialValues,
      ...(!base && toUnitValues(unit)),
      role: getProductRole(initialProduct),
      isMixed: initialProduct.blendOf.length > 0,
    },
    toFields,
    failedChange,
    onSaved,
  });
}
