import { useController } from "react-hook-form";
import Segments from "../Segments.js";
import FieldFrame from "./FieldFrame.js";

export default function SegmentField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Segments
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
