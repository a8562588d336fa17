import { shiftDate } from "@drumside/domain/values/dates.js";
import { useFieldArray } from "react-hook-form";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import DateField from "../../components/form/DateField.js";
import { useFormat } from "../../hooks/useFormat.js";

export default function PausesCard() {
  const { today } = useFormat();
  const { fields, append, remove } = useFieldArray({ name: "pauses" });
  const addButton = (
    <Button
      label="Add"
      aria-label="Add a pause"
      icon="add"
      variant="secondary"
      isCompact
      onPress={() => append({ from: today, to: shiftDate(today, 13) })}
    />
  );
  return (
    <Card title="Pauses" accessory={addButton}>
      {fields.length === 0 && (
        <AppText variant="secondary">For holidays and closures.</AppText>
      )}
      {fields.map(({ id }, index) => (
        <Column key={id} role="group" aria-label={`Pause ${index + 1}`}>
          <DateField
            name={`pauses.${index}.from`}
            label="First day without deliveries"
          />
          <DateField
            name={`pauses.${index}.to`}
            label="Last day without deliveries"
            hint="Without one, it is paused until further notice."
            isClearable
          />
          <Button
            label="Remove this pause"
            variant="danger"
            isCompact
            onPress={() => remove(index)}
          />
        </Column>
      ))}
    </Card>
  );
}
