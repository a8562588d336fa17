import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import ComponentListField from "./ComponentListField.js";

/** A ComponentListField of `{lotId, ...}` items. */
export default function LotListField(props) {
  const picker = useRecordPicker("lots");
  return (
    <ComponentListField
      idField="lotId"
      label="Lot"
      picker={picker}
      {...props}
    />
  );
}
