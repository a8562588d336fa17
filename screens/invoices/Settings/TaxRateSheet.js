import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { taxRateSchema } from "@drumside/domain/invoicing/billingFields.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import { z } from "zod";
import AppText from "../../../components/AppText.js";
import FormSheet from "../../../components/form/FormSheet.js";
import NumberField from "../../../components/form/NumberField.js";
import { useAppForm } from "../../../hooks/useAppForm.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

export const lacksRate = ({ taxRatePct, isArchived }) =>
  taxRatePct === null && !isArchived;

const ratesSchema = z.object({
  coffee: taxRateSchema.nullable(),
  other: taxRateSchema.nullable(),
});

const getGroup = ({ isCoffee }) => (isCoffee ? "coffee" : "other");

/** Gives every product without a rate one: one for coffee, and one for the rest. */
export default function TaxRateSheet({ onClose }) {
  const engine = useEngine();
  const [products] = useState(useRecords("products").filter(lacksRate));

  function saveRates(values) {
    const rates = parseInput(ratesSchema, values);
    const inputs = products
      .map((product) => ({
        id: product.id,
        taxRatePct: rates[getGroup(product)],
      }))
      .filter(({ taxRatePct }) => taxRatePct !== null);
    return engine.submitChanges(updateProduct, inputs);
  }

  function renderField(name, label) {
    const { length } = products.filter((product) => getGroup(product) === name);
    return (
      length > 0 && (
        <NumberField
          name={name}
          label={label}
          hint={formatCount(length, "product")}
          suffix="%"
        />
      )
    );
  }

  const form = useAppForm({
    defaultValues: { coffee: null, other: null },
    save: saveRates,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Tax rates"
      submitLabel="Save rates"
      onClose={onClose}
    >
      <AppText variant="secondary">
        Tax is added to your prices. With no rates, invoices show no tax. You
        can change one product afterwards.
      </AppText>
      {renderField("coffee", "Coffee")}
      {renderField("other", "Other products")}
    </FormSheet>
  );
}
