import {
  DEFAULT_TERMS_DAYS,
  EMPTY_BILLING,
  isInvoicingSetUp,
  ROASTERY_BILLING_DEFAULTS,
} from "@drumside/domain/invoicing/billingFields.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { findTimeZoneCountry } from "@drumside/domain/team/timeZones.js";
import Card from "../../../components/Card.js";
import CodeTextField from "../../../components/form/CodeTextField.js";
import DateField from "../../../components/form/DateField.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormScreen from "../../../components/form/FormScreen.js";
import NumberField from "../../../components/form/NumberField.js";
import TextField from "../../../components/form/TextField.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordForm } from "../../../hooks/useRecordForm.js";
import { useOpenChange, useRoastery } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import AdminGuard from "../../backOffice/team/AdminGuard.js";
import BillingFields from "./BillingFields.js";
import NumbersAndRatesCard from "./NumbersAndRatesCard.js";

const TITLE = "Invoice settings";

/** What the first save would store is filled in, and counts as changed. */
const defineForm = ({ name, timeZone }, today) => ({
  update: updateRoastery,
  keepsOpenedFields: true,
  emptyFields: ROASTERY_BILLING_DEFAULTS,
  toValues: (fields) => ({
    ...fields,
    billing: fields.billing ?? {
      ...EMPTY_BILLING,
      legalName: name,
      countryCode: findTimeZoneCountry(timeZone) ?? null,
    },
    paymentTermsDays: fields.paymentTermsDays ?? DEFAULT_TERMS_DAYS,
    invoicingFrom: fields.invoicingFrom ?? today,
  }),
});

function SettingsForm({ navigation, route }) {
  const roastery = useRoastery();
  const { today } = useFormat();
  const failedChange = useOpenChange(route.params?.changeId);
  const form = useRecordForm(defineForm(roastery, today), {
    record: roastery,
    failedChange,
    mustSave: !isInvoicingSetUp(roastery),
    onSaved() {
      navigation.goBack();
      showToast("Invoice settings saved");
    },
  });
  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save settings">
      <FailureNotice change={failedChange} />
      <Card title="On your invoices">
        <BillingFields
          hints={{
            taxId:
              "Needed if you charge tax. For a VAT number, include its country letters.",
          }}
        />
      </Card>
      <Card title="Getting paid">
        <CodeTextField name="bankAccount" label="IBAN or account number" />
        <TextField
          name="paymentNote"
          label="Payment note"
          hint="Printed under it, such as your bank and its code."
          multiline
        />
        <NumberField
          name="paymentTermsDays"
          label="Days to pay"
          hint="Unless a customer has terms of their own."
          suffix="days"
          inputMode="numeric"
        />
      </Card>
      <NumbersAndRatesCard />
      <Card title="Your books">
        <DateField
          name="invoicingFrom"
          label="Invoice orders shipped from"
          hint="Earlier orders are taken as billed elsewhere."
        />
        <CodeTextField
          name="accountCode"
          label="Sales account code"
          hint="For the accountant's file, unless a product has its own."
        />
      </Card>
    </FormScreen>
  );
}

export default function InvoiceSettingsScreen(screenProps) {
  return (
    <AdminGuard title={TITLE}>
      <SettingsForm {...screenProps} />
    </AdminGuard>
  );
}
