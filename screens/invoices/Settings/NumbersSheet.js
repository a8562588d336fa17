import { setNextNumbers } from "@drumside/domain/invoicing/numbering.js";
import AppText from "../../../components/AppText.js";
import CodeTextField from "../../../components/form/CodeTextField.js";
import FormSheet from "../../../components/form/FormSheet.js";
import { useAppForm } from "../../../hooks/useAppForm.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import {
  submitWhileConnected,
  WAITING_MESSAGE,
} from "../submitWhileConnected.js";

/** `numbers` is the server's answer to `fetchInvoiceNumbers`. */
export default function NumbersSheet({ numbers, onClose }) {
  const engine = useEngine();
  const { invoiceNumber, creditNoteNumber, restoredAt, isLocked } = numbers;
  const form = useAppForm({
    // After a restore the server's numbers may be too low, so the admin types both.
    defaultValues: isLocked
      ? { invoiceNumber: "", creditNoteNumber: "" }
      : { invoiceNumber, creditNoteNumber },
    save: (values) =>
      submitWhileConnected(engine, {
        command: setNextNumbers,
        inputs: [{ ...values, restoredAt }],
        activity: "Setting the numbers",
      }),
    onSaved(isAnswered) {
      onClose();
      showToast(isAnswered ? "Numbers saved" : WAITING_MESSAGE);
    },
  });
  const getHint = (number) =>
    isLocked && `${number}, unless that one was issued before the restore.`;
  return (
    <FormSheet
      form={form}
      title="Next numbers"
      submitLabel="Save numbers"
      onClose={onClose}
    >
      <AppText variant="secondary">
        {isLocked
          ? "Let everyone who issues invoices sign in and sync first. Then find the highest numbers in your sent mail and on paper, and enter the ones after them."
          : "Carry on from your old invoices if you like. After the first one, numbers run without gaps, and only the letters before them can change."}
      </AppText>
      <CodeTextField
        name="invoiceNumber"
        label="Next invoice number"
        hint={getHint(invoiceNumber)}
      />
      <CodeTextField
        name="creditNoteNumber"
        label="Next credit note number"
        hint={getHint(creditNoteNumber)}
      />
    </FormSheet>
  );
}
