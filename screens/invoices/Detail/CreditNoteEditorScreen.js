import { createFieldRefusal } from "@drumside/domain/changes/createFieldRefusal.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { getCreditableQty } from "@drumside/domain/invoicing/balances.js";
import { creditInvoice } from "@drumside/domain/invoicing/creditInvoice.js";
import {
  draftCreditNote,
  listCreditableItems,
} from "@drumside/domain/invoicing/draftCreditNote.js";
import { getDocumentTitle } from "@drumside/domain/invoicing/kinds.js";
import { deriveId } from "@drumside/domain/values/ids.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import Card from "../../../components/Card.js";
import DateField from "../../../components/form/DateField.js";
import FormScreen from "../../../components/form/FormScreen.js";
import TextField from "../../../components/form/TextField.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import ConnectionNotice from "../../transfer/ConnectionNotice.js";
import {
  submitWhileConnected,
  WAITING_MESSAGE,
} from "../submitWhileConnected.js";
import TotalRow from "../TotalRow.js";
import { CreditLinesCard, OutcomeField } from "./CreditFields.js";

const isValidQty = (qty, maxQty) =>
  Number.isInteger(qty) && qty >= 0 && qty <= maxQty;

/** The `{lineId, qty}` items of the typed `quantities`. Throws a Refusal beside a wrong one. */
function listItems(invoice, quantities) {
  const items = invoice.lines.map((line) => {
    const qty = Number(quantities[line.id] ?? 0);
    const maxQty = getCreditableQty(invoice, line);
    if (!isValidQty(qty, maxQty)) {
      const message = `Enter a whole number up to ${maxQty}`;
      throw createFieldRefusal(
        "invalid_input",
        `quantities.${line.id}`,
        message,
      );
    }
    return { lineId: line.id, qty };
  });
  if (items.every(({ qty }) => qty === 0)) {
    throw new Refusal(
      "nothing_to_credit",
      "Enter how many to credit, or choose Credit all",
    );
  }
  return items.filter(({ qty }) => qty > 0);
}

function CreditTotal({ invoice }) {
  const quantities = useWatch({ name: "quantities" });
  const lines = listCreditableItems(invoice).flatMap(
    ({ lineId, qty: maxQty }) => {
      const qty = Number(quantities[lineId]);
      return qty > 0 && isValidQty(qty, maxQty) ? { lineId, qty } : [];
    },
  );
  const amount =
    lines.length > 0 ? draftCreditNote(invoice, { lines }).grossTotal : "0";
  return <TotalRow label="To credit" amount={amount} />;
}

function CreditNoteEditor({ currentInvoice, navigation }) {
  const engine = useEngine();
  const { today } = useFormat();
  // The lines stay in view while the credit note is on its way.
  const [invoice, setInvoice] = useState(currentInvoice);

  async function issueCreditNote(
    { quantities, outcome, ...fields },
    { clientId },
  ) {
    const input = {
      ...fields,
      // A form that is restored after it was saved is refused as a duplicate.
      id: deriveId(clientId, "record"),
      invoiceId: invoice.id,
      seenCreditedTotal: invoice.creditedTotal,
      lines: listItems(invoice, quantities),
      returnsToShelf: outcome === "returnsToShelf",
      billsAgain: outcome === "billsAgain",
    };
    const request = {
      command: creditInvoice,
      inputs: [input],
      activity: "Issuing",
    };
    try {
      return {
        id: input.id,
        isAnswered: await submitWhileConnected(engine, request),
      };
    } catch (error) {
      if (error.code === "credit_repeated") {
        setInvoice(engine.getRecords().get("invoices", invoice.id));
      }
      throw error;
    }
  }

  const form = useCommandForm({
    command: creditInvoice,
    defaultValues: {
      quantities: Object.fromEntries(invoice.lines.map(({ id }) => [id, null])),
      outcome: "none",
      note: "",
      date: today < invoice.date ? invoice.date : today,
    },
    save: issueCreditNote,
    onSaved({ id, isAnswered }) {
      navigation.replace("CreditNoteDetail", { creditNoteId: id });
      if (!isAnswered) showToast(WAITING_MESSAGE);
    },
  });

  return (
    <FormScreen
      form={form}
      title={`Credit ${getDocumentTitle(invoice)}`}
      summary={<CreditTotal invoice={invoice} />}
      submitLabel="Issue credit note"
    >
      <ConnectionNotice activity="Issuing" />
      <CreditLinesCard invoice={invoice} />
      <Card>
        <OutcomeField invoice={invoice} />
        <TextField
          name="note"
          label="Reason"
          hint="The customer sees this."
          placeholder="Optional"
        />
        <DateField name="date" label="Date" maxDate={today} />
      </Card>
    </FormScreen>
  );
}

export default function CreditNoteEditorScreen({ navigation, route }) {
  const invoice = useRecord("invoices", route.params.invoiceId);
  if (!invoice) return <MissingRecordScreen noun="invoice" />;
  return (
    <CreditNoteEditor
      key={invoice.id}
      currentInvoice={invoice}
      navigation={navigation}
    />
  );
}
