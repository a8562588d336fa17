import { listBuyingAlerts } from "@drumside/domain/buying/buyingAlerts.js";
import { describeCallOffDate } from "@drumside/domain/buying/describeForecast.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useMemo } from "react";
import MenuRow from "../../components/MenuRow.js";
import RowsCard from "../../components/RowsCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { joinDetails } from "../../utils/joinDetails.js";

const DESCRIBERS = {
  callOff: ({ date, forecast: { hereUntil } }, format) => ({
    icon: "call-outline",
    title: describeCallOffDate({ date }, format),
    remark:
      hereUntil > format.today
        ? `What is here lasts until ${format.formatCalendarDate(hereUntil)}`
        : "What is here runs out today",
  }),
  drawBy: ({ date }, { formatCalendarDate, today }) => ({
    icon: "hourglass-outline",
    title: `${date < today ? "Was to be drawn" : "Draw the rest"} by ${formatCalendarDate(date)}`,
  }),
  late: ({ date, callOff }, { formatCalendarDate }) => ({
    icon: "boat-outline",
    title: "A delivery is late",
    remark: `${formatCount(callOff.bagCount, "bag")} expected ${formatCalendarDate(date)}`,
  }),
};

export function useBuyingAlerts() {
  const records = useRecordSet();
  const roastery = useRoastery();
  const { today } = useFormat();
  return useMemo(
    () => listBuyingAlerts(records, { today, roastery }),
    [records, today, roastery],
  );
}

export default function BuyingAlertsCard({ title }) {
  const format = useFormat();
  const alerts = useBuyingAlerts();

  function renderAlert(alert) {
    const { id: contractId, code, coffee } = alert.contract;
    const { remark, ...rowProps } = DESCRIBERS[alert.type](alert, format);
    return (
      <MenuRow
        key={alert.id}
        tone="amber"
        subtitle={joinDetails(code, coffee, remark)}
        routeName="ContractDetail"
        params={{ contractId }}
        {...rowProps}
      />
    );
  }

  return <RowsCard title={title} items={alerts} renderRow={renderAlert} />;
}
