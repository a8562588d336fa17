import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import BatchWeightRow from "../../roasting/BatchWeightRow.js";

/** The weight that the packer took from one batch. */
export default function StatementField({ name, batchId, onRemove }) {
  const { formatCalendarDate, formatWeight } = useFormat();
  const batch = useRecord("roastedStock", batchId);
  const title = batch ? getBatchTitle(batch) : "an older batch";
  return (
    <>
      <BatchWeightRow
        name={name}
        batchLabel={title}
        label={`From ${title}`}
        hint={
          batch &&
          `Roasted ${formatCalendarDate(batch.roastDate)}, ${formatWeight(batch.onHandKg)} on the shelf`
        }
        onRemove={onRemove}
      />
      {batch?.isHeld && (
        <Notice tone="amber" message={`${title} is on hold.`} />
      )}
    </>
  );
}
