import { useWatch } from "react-hook-form";
import Button from "../../../components/Button.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useLastOrderLoader } from "../useLastOrderLoader.js";

/** Offered until there is a line. It asks for the customer if none is chosen. */
export default function RepeatButton({ onRepeat }) {
  const [customerId, lines] = useWatch({ name: ["customerId", "lines"] });
  const chosenCustomer = useRecord("customers", customerId);
  const customerPicker = useRecordPicker("customers", {
    title: "Whose last order?",
    createAction: undefined,
  });
  const loadLastOrder = useLastOrderLoader();
  if (lines.length > 0) return null;

  async function repeatLastOrder() {
    const customer = chosenCustomer ?? (await customerPicker.pickItem());
    if (customer) onRepeat(await loadLastOrder(customer));
  }

  return (
    <Button
      label="Repeat last order"
      icon="repeat"
      variant="secondary"
      onPress={repeatLastOrder}
    />
  );
}
