import MenuCard from "../../../components/MenuCard.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";

/** Leads from a customer to the batch of a bag. It is absent until they got a batch. */
export default function ComplaintLink({ customerId }) {
  const hasBatches = useRecordsWhere("orders", "customerId", customerId).some(
    ({ allocations }) => allocations.some(({ batchId }) => batchId),
  );
  if (!hasBatches) return null;
  const link = {
    icon: statuses.record.complaint.icon,
    title: "A complaint about coffee",
    subtitle: "Find the batch, and log it there",
    routeName: "FindBatch",
    params: { customerId },
  };
  return <MenuCard links={[link]} />;
}
