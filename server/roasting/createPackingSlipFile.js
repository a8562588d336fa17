import { getPackingSlipContent } from "@drumside/domain/packing/packingSlip.js";
import { createRecordSet } from "@drumside/domain/records/createRecordSet.js";
import { loadOrderRecords } from "./loadTraceRecords.js";
import { renderPackingSlips } from "./renderPackingSlips.js";

export async function createPackingSlipFile(
  database,
  roasteryId,
  { orderIds },
) {
  const { records } = await loadOrderRecords(database, roasteryId, [
    ...new Set(orderIds),
  ]);
  const [roastery] = records.roasteries;
  const recordSet = createRecordSet(records);
  const slips = records.orders.map((order) =>
    getPackingSlipContent(recordSet, order, roastery),
  );
  const content = await renderPackingSlips(slips, roastery);
  return { fileName: "packing-slips.pdf", content };
}
