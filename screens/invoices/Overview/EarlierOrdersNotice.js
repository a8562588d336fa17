import {
  isBillable,
  listReadyOrders,
} from "@drumside/domain/invoicing/readyOrders.js";
import { shiftDate } from "@drumside/domain/values/dates.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useHasRecords, useRecordsWhere } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

const LOOKBACK_DAYS = 31;

/** Until the first invoice, says why orders that shipped lately are not offered. */
export default function EarlierOrdersNotice({ readyCount }) {
  const { formatCalendarDate } = useFormat();
  const roastery = useRoastery();
  const orders = useRecordsWhere("orders", isBillable, true);
  if (useHasRecords("invoices")) return null;
  const invoicingFrom = shiftDate(roastery.invoicingFrom, -LOOKBACK_DAYS);
  const earlierCount =
    listReadyOrders(orders, { ...roastery, invoicingFrom }).length - readyCount;
  if (earlierCount === 0) return null;
  return (
    <Notice
      message={`This leaves out ${formatCount(earlierCount, "order")} that shipped in the month before ${formatCalendarDate(roastery.invoicingFrom)}. An admin can choose an earlier day in Invoice settings.`}
    />
  );
}
