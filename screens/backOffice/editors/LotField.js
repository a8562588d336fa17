import PickerField from "../../../components/form/PickerField.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";

export default function LotField({ name }) {
  const picker = useRecordPicker("lots");
  return (
    <PickerField
      name={name}
      label="Lot"
      placeholder="Choose a lot"
      picker={picker}
    />
  );
}
