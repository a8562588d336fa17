import ListRow from "../../../components/ListRow.js";
import BatchLinkRow from "../BatchLinkRow.js";
import { useLineage } from "../blends/useLineage.js";

/** Names the batch that a complaint is about, and opens it. */
export default function ComplaintBatchRow({ batchId }) {
  const batch = useLineage(batchId).get("roastedStock", batchId);
  return batch ? (
    <BatchLinkRow batch={batch} />
  ) : (
    <ListRow title="An older batch" subtitle="It needs a connection" />
  );
}
