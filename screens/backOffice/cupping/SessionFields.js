import DateField from "../../../components/form/DateField.js";
import TextField from "../../../components/form/TextField.js";
import { useFormat } from "../../../hooks/useFormat.js";

export default function SessionFields() {
  const { today } = useFormat();
  return (
    <>
      <DateField name="date" label="Date" maxDate={today} />
      <TextField name="cupper" label="Cupper" autoCapitalize="words" />
    </>
  );
}
