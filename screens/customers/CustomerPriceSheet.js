import { findCustomerPrice } from "@drumside/domain/customers/customerPrices.js";
import {
  removeCustomerPrice,
  setCustomerPrice,
} from "@drumside/domain/customers/priceCommands.js";
import {
  formatProductPrice,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { useWatch } from "react-hook-form";
import Button from "../../components/Button.js";
import FormSheet from "../../components/form/FormSheet.js";
import NumberField from "../../components/form/NumberField.js";
import MarginNotice from "../../components/records/MarginNotice.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";

export default function CustomerPriceSheet({ customerId, productId, onClose }) {
  const engine = useEngine();
  const { currency } = useRoastery();
  const format = useFormat();
  const pair = { customerId, productId };
  const product = useRecord("products", productId);
  const price = findCustomerPrice(useRecordSet(), pair);
  const form = useCommandForm({
    command: setCustomerPrice,
    defaultValues: { unitPrice: price?.unitPrice ?? null },
    toFields: (values) => ({ ...pair, ...values }),
    onSaved: onClose,
  });
  const unitPrice = useWatch({ control: form.control, name: "unitPrice" });

  async function removePrice() {
    await engine.submitChange(removeCustomerPrice, pair);
    onClose();
    showToast("Back to the list price", {
      kind: "undo",
      label: "Undo",
      onPress: () => engine.submitChange(setCustomerPrice, price),
    });
  }

  return (
    <FormSheet
      form={form}
      title={getProductLabel(product)}
      submitLabel="Save price"
      onClose={onClose}
    >
      <NumberField
        name="unitPrice"
        label="Customer price"
        suffix={currency}
        hint={`The list price is ${formatProductPrice(product, format)}. Saved orders keep their prices.`}
        autoFocus
      />
      <MarginNotice product={product} price={unitPrice} />
      {price && (
        <Button
          label="Remove price"
          icon="trash-outline"
          variant="danger"
          isCompact
          onPress={removePrice}
        />
      )}
    </FormSheet>
  );
}
