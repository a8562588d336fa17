import {
  createCustomer,
  updateCustomer,
} from "@drumside/domain/customers/customer.js";
import { getRoundKey, listRounds } from "@drumside/domain/delivery/rounds.js";
import { useWatch } from "react-hook-form";
import FormSheet from "../../components/form/FormSheet.js";
import NumberField from "../../components/form/NumberField.js";
import TextField from "../../components/form/TextField.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";
import { useRecord, useRecords } from "../../hooks/useRecords.js";
import SuggestionChips from "./SuggestionChips.js";

const ROUND_FORM = {
  create: createCustomer,
  update: updateCustomer,
  emptyFields: { round: "", stopNumber: null, doorNote: "" },
};

function StopNumberField({ rounds, customerId }) {
  const [round, stopNumber] = useWatch({ name: ["round", "stopNumber"] });
  const holder = rounds
    .find(({ key }) => key === getRoundKey({ round }))
    ?.customers.find(
      (other) =>
        other.id !== customerId && other.stopNumber === Number(stopNumber),
    );
  return (
    <NumberField
      name="stopNumber"
      label="Stop number"
      placeholder="Last"
      inputMode="numeric"
      hint={holder && `${holder.name} has this number too.`}
    />
  );
}

export default function RoundSheet({ customerId, onClose }) {
  const customer = useRecord("customers", customerId);
  const rounds = listRounds(useRecords("customers"));
  const form = useRecordForm(ROUND_FORM, {
    record: customer,
    onSaved: () => onClose(),
  });
  return (
    <FormSheet
      form={form}
      title={customer?.name}
      submitLabel="Save round"
      onClose={onClose}
    >
      <TextField
        name="round"
        label="Round"
        placeholder="Such as North or Tuesday"
        autoCapitalize="words"
      />
      <SuggestionChips
        name="round"
        label="Your rounds"
        suggestions={rounds.map(({ name }) => name)}
      />
      <StopNumberField rounds={rounds} customerId={customerId} />
      <TextField
        name="doorNote"
        label="Door note"
        placeholder="Where to park, which bell to ring"
        multiline
      />
    </FormSheet>
  );
}
