import { describeBatch } from "@drumside/domain/shelf/batch.js";
import { listComplaints } from "@drumside/domain/trace/complaints.js";
import AppText from "../../../components/AppText.js";
import MenuRow from "../../../components/MenuRow.js";
import RecordPills from "../../../components/RecordPills.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";

export default function ComplaintsCard({ batch }) {
  const records = useRecordSet();
  const { formatTimestampDate } = useFormat();
  const { icon, tone } = statuses.record.complaint;

  function renderComplaint(complaint) {
    const { id, customerId, batchId, occurredAt, note } = complaint;
    return (
      <MenuRow
        key={id}
        icon={icon}
        tone={tone}
        title={records.get("customers", customerId)?.name}
        subtitle={joinDetails(
          formatTimestampDate(occurredAt),
          batchId !== batch.id &&
            `About ${describeBatch(records, batchId)}, which holds this batch`,
        )}
        routeName="CustomerDetail"
        params={{ customerId }}
      >
        <AppText>{note}</AppText>
        <RecordPills record={complaint} />
      </MenuRow>
    );
  }

  return (
    <RowsCard
      title="Complaints"
      items={listComplaints(records, batch)}
      renderRow={renderComplaint}
    />
  );
}
