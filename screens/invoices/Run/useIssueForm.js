import { issueInvoice } from "@drumside/domain/invoicing/issueInvoice.js";
import { createInvoicePreviewer } from "@drumside/domain/invoicing/previewInvoice.js";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useAppForm } from "../../../hooks/useAppForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useServices } from "../../../hooks/useServices.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import {
  submitWhileConnected,
  WAITING_MESSAGE,
} from "../submitWhileConnected.js";

/**
 * The form that issues one invoice for each list of orders in `getOrderLists()`.
 * `onIssued` gets their ids. `previewInvoice(orders)` uses the form's date.
 */
export function useIssueForm({ getOrderLists, onIssued }) {
  const engine = useEngine();
  const records = useRecordSet();
  const roastery = useRoastery();
  const { createId } = useServices();
  const { today } = useFormat();

  async function issueInvoices({ date }) {
    const inputs = getOrderLists().map((orders) => ({
      id: createId(),
      orderIds: orders.map(({ id }) => id),
      date,
    }));
    const request = { command: issueInvoice, inputs, activity: "Issuing" };
    return {
      ids: inputs.map(({ id }) => id),
      isAnswered: await submitWhileConnected(engine, request),
    };
  }

  const form = useAppForm({
    defaultValues: { date: today },
    save: issueInvoices,
    onSaved({ ids, isAnswered }) {
      onIssued(ids);
      if (!isAnswered) showToast(WAITING_MESSAGE);
    },
  });
  const date = useWatch({ control: form.control, name: "date" }) ?? today;
  const previewInvoice = useMemo(() => {
    const previewOnDate = createInvoicePreviewer({ records, roastery });
    return (orders) => previewOnDate(orders, date);
  }, [records, roastery, date]);
  return { form, date, previewInvoice };
}
