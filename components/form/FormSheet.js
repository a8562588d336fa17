import { FormProvider } from "react-hook-form";
import { DISCARD_PROMPT, useConfirm } from "../../hooks/useConfirm.js";
import Sheet from "../sheet/Sheet.js";
import FormFooter from "./FormFooter.js";
import { EnterKeyContext } from "./Input.js";

/** A Sheet around a form from useAppForm. It asks before discarding input. `footer` replaces the submit button. */
export default function FormSheet({
  form,
  title,
  submitLabel,
  footer,
  onClose,
  children,
}) {
  const askConfirmation = useConfirm();

  async function dismissSheet() {
    if (!form.hasUnsavedChanges() || (await askConfirmation(DISCARD_PROMPT))) {
      onClose();
    }
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        onDismiss={dismissSheet}
        footer={footer ?? <FormFooter form={form} submitLabel={submitLabel} />}
      >
        <EnterKeyContext value={form.submit}>{children}</EnterKeyContext>
      </Sheet>
    </FormProvider>
  );
}
