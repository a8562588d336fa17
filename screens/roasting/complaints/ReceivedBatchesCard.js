import { listReceivedBatches } from "@drumside/domain/trace/complaints.js";
import RowsCard from "../../../components/RowsCard.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import BatchLinkRow from "../BatchLinkRow.js";

/** The batches that a customer recently got, of `productId` if one is given. */
export default function ReceivedBatchesCard({ customerId, productId }) {
  const records = useRecordSet();
  const items = listReceivedBatches(records, customerId).filter(
    ({ batch }) => !productId || batch.productId === productId,
  );
  return (
    <RowsCard
      title={`Packed for ${records.get("customers", customerId)?.name}`}
      items={items}
      renderRow={({ batch, kg }) => (
        <BatchLinkRow
          key={batch.id}
          batch={batch}
          kg={kg}
          customerId={customerId}
        />
      )}
    />
  );
}
