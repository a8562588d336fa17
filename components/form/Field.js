import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame.js";

/** Binds the form value `name` to the input that `children(field, isInvalid)` renders. */
export default function Field({ name, children, ...frameProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame {...frameProps} error={fieldState.error}>
      {children(field, fieldState.invalid)}
    </FieldFrame>
  );
}
