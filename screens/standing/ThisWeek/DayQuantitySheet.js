import { getProductLabel } from "@drumside/domain/products/product.js";
import { adjustStandingOrder } from "@drumside/domain/standing/dayCommands.js";
import { formatDayOfWeek } from "@drumside/domain/standing/schedule.js";
import FormSheet from "../../../components/form/FormSheet.js";
import NumberField from "../../../components/form/NumberField.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";

export default function DayQuantitySheet({
  standingOrderId,
  date,
  line: { productId, grind, qty },
  onClose,
}) {
  const format = useFormat();
  const product = useRecord("products", productId);
  const form = useCommandForm({
    command: adjustStandingOrder,
    defaultValues: { lines: [{ productId, grind, qty, fromQty: qty }] },
    toFields: (values) => ({ standingOrderId, date, ...values }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={getProductLabel(product)}
      submitLabel="Save quantity"
      onClose={onClose}
    >
      <NumberField
        name="lines.0.qty"
        label="Quantity"
        hint={`For ${formatDayOfWeek(date, format)} only. 0 leaves it out.`}
        inputMode="numeric"
        autoFocus
      />
    </FormSheet>
  );
}
