import { listRecipientIds } from "@drumside/domain/trace/complaints.js";
import { useWatch } from "react-hook-form";
import PickerField from "../../../components/form/PickerField.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecords, useRecordSet } from "../../../hooks/useRecords.js";
import { joinDetails } from "../../../utils/joinDetails.js";

/** The form's `customerId`. Those who received the batch come first. */
export default function ComplainantField({ batchId }) {
  const records = useRecordSet();
  const customerId = useWatch({ name: "customerId" });
  const batch = records.get("roastedStock", batchId);
  const recipientIds = new Set(batch ? listRecipientIds(records, batch) : []);
  const isRecipient = ({ id }) => recipientIds.has(id);
  const customers = useRecords("customers");
  const picker = useRecordPicker("customers", {
    items: [
      ...customers.filter(isRecipient),
      ...customers.filter(
        (customer) => !isRecipient(customer) && !customer.isArchived,
      ),
    ],
    describeItem: (customer) => ({
      title: customer.name,
      subtitle: joinDetails(
        customer.code,
        isRecipient(customer) && "Got this batch",
      ),
    }),
  });
  const isUnexpected = customerId && !recipientIds.has(customerId);
  return (
    <PickerField
      name="customerId"
      label="Customer"
      placeholder="Choose a customer"
      picker={picker}
      hint={
        isUnexpected ? "No recent order of theirs names this batch." : undefined
      }
    />
  );
}
