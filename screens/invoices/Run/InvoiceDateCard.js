import Card from "../../../components/Card.js";
import DateField from "../../../components/form/DateField.js";
import { useFormat } from "../../../hooks/useFormat.js";

export default function InvoiceDateCard() {
  const { today } = useFormat();
  return (
    <Card>
      <DateField
        name="date"
        label="Invoice date"
        hint="An issued invoice cannot be changed, only credited."
        maxDate={today}
      />
    </Card>
  );
}
