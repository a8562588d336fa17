import { listRecipientIds } from "@drumside/domain/trace/complaints.js";
import ListRow from "../../../components/ListRow.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { statuses } from "../../../theme/index.js";
import InteractionSheet from "../../customers/InteractionSheet.js";

/** `customerId` is who complained, if the batch was reached from a customer. */
export default function LogComplaintRow({ batch, customerId }) {
  const openSheet = useSheet();
  const records = useRecordSet();

  function openComplaint() {
    const recipientIds = listRecipientIds(records, batch);
    openSheet(InteractionSheet, {
      batchId: batch.id,
      customerId:
        customerId ?? (recipientIds.length === 1 ? recipientIds[0] : null),
    });
  }

  return (
    <ListRow
      icon={statuses.record.complaint.icon}
      title="Log a complaint"
      onPress={openComplaint}
    />
  );
}
