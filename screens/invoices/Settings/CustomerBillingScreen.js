import { updateCustomer } from "@drumside/domain/customers/customer.js";
import {
  CUSTOMER_BILLING_DEFAULTS,
  EMPTY_BILLING,
  EXEMPTIONS,
  getTermsDays,
} from "@drumside/domain/invoicing/billingFields.js";
import { useWatch } from "react-hook-form";
import Card from "../../../components/Card.js";
import EmailField from "../../../components/form/EmailField.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormScreen from "../../../components/form/FormScreen.js";
import NumberField from "../../../components/form/NumberField.js";
import SegmentField from "../../../components/form/SegmentField.js";
import SelectField from "../../../components/form/SelectField.js";
import TextField from "../../../components/form/TextField.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useRecordForm } from "../../../hooks/useRecordForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useOpenChange, useRoastery } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import { listOptions } from "../../../utils/listOptions.js";
import BillingFields from "./BillingFields.js";

const BILLING_FORM = {
  update: updateCustomer,
  keepsOpenedFields: true,
  emptyFields: {
    ...CUSTOMER_BILLING_DEFAULTS,
    billing: EMPTY_BILLING,
    billingCycle: "order",
  },
};

const CYCLE_OPTIONS = [
  { value: "order", label: "By order" },
  { value: "month", label: "By month" },
];

const EXEMPTION_OPTIONS = [
  { value: null, label: "None: they pay tax" },
  ...listOptions(EXEMPTIONS),
];

function ExemptionFields() {
  const isExempt = Boolean(useWatch({ name: "taxExemption" }));
  return (
    <>
      <SelectField
        name="taxExemption"
        label="Tax exemption"
        options={EXEMPTION_OPTIONS}
      />
      {isExempt && (
        <TextField
          name="taxExemptionNote"
          label="Exemption note"
          hint="Printed on invoices, such as a certificate number."
        />
      )}
    </>
  );
}

function BillingForm({ customer, failedChange, navigation }) {
  const roastery = useRoastery();
  const form = useRecordForm(BILLING_FORM, {
    record: customer,
    failedChange,
    onSaved() {
      navigation.goBack();
      showToast("Billing details saved");
    },
  });
  return (
    <FormScreen
      form={form}
      title="Billing details"
      submitLabel="Save details"
      submitsOnEnter
    >
      <FailureNotice change={failedChange} />
      <Card title={customer.name}>
        <SegmentField
          name="billingCycle"
          label="Billed"
          options={CYCLE_OPTIONS}
        />
        <NumberField
          name="paymentTermsDays"
          label="Days to pay"
          hint={`If empty, your usual ${getTermsDays({}, roastery)}.`}
          suffix="days"
          inputMode="numeric"
        />
        <EmailField
          name="invoiceEmail"
          label="Invoice e-mail"
          hint={customer.email && `If empty, ${customer.email}.`}
        />
        <ExemptionFields />
      </Card>
      <Card title="On their invoices">
        <BillingFields
          hints={{
            legalName: `If empty, ${customer.name}.`,
            street: customer.address && "If empty, their usual address.",
            countryCode: "If empty, they count as in your country.",
          }}
        />
      </Card>
    </FormScreen>
  );
}

export default function CustomerBillingScreen({ navigation, route }) {
  const customer = useRecord("customers", route.params.customerId);
  const failedChange = useOpenChange(route.params.changeId);
  if (!customer) return <MissingRecordScreen noun="customer" />;
  return (
    <BillingForm
      key={customer.id}
      customer={customer}
      failedChange={failedChange}
      navigation={navigation}
    />
  );
}
