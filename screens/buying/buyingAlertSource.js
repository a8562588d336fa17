import { listBuyingAlerts } from "@drumside/domain/buying/buyingAlerts.js";
import { describeCallOffDate } from "@drumside/domain/buying/describeForecast.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { joinDetails } from "../../utils/joinDetails.js";

const DESCRIBERS = {
  callOff: ({ date, forecast: { hereUntil } }, format) => ({
    title: describeCallOffDate({ date }, format),
    remark:
      hereUntil > format.today
        ? `What is on hand lasts until ${format.formatCalendarDate(hereUntil)}`
        : "What is on hand runs out today",
  }),
  drawBy: ({ date }, { formatCalendarDate, today }) => ({
    title: `${date < today ? "Was to be drawn" : "Draw the rest"} by ${formatCalendarDate(date)}`,
  }),
  late: ({ date, callOff }, { formatCalendarDate }) => ({
    title: "A delivery is late",
    remark: `${formatCount(callOff.bagCount, "bag")} expected ${formatCalendarDate(date)}`,
  }),
};

/** A source of "Needs a look", as screens/today/attentionSources.js describes. */
export const BUYING_ALERTS = {
  title: "Green buying",
  icon: "boat-outline",
  tone: "amber",
  listItems: listBuyingAlerts,
  describeItem(alert, { format }) {
    const { id: contractId, code, coffee } = alert.contract;
    const { title, remark } = DESCRIBERS[alert.type](alert, format);
    return {
      title,
      subtitle: joinDetails(code, coffee, remark),
      routeName: "ContractDetail",
      params: { contractId },
    };
  },
};
