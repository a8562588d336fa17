import { useFormState } from "react-hook-form";
import Button from "../Button.js";
import Notice from "../Notice.js";

/** The submit button, or else `children`, under any error that belongs to no field. */
export default function FormFooter({ form, submitLabel, children }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root && <Notice tone="red" message={errors.root.message} />}
      {children ?? (
        <Button
          label={submitLabel}
          isBusy={isSubmitting}
          onPress={form.submit}
        />
      )}
    </>
  );
}
