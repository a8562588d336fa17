import { findOpenFailure } from "@drumside/domain/delivery/attempts.js";
import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import {
  compareDeliveries,
  listDisagreements,
  listMissedDeliveries,
} from "@drumside/domain/standing/deliveries.js";
import { formatDayOfWeek } from "@drumside/domain/standing/schedule.js";
import {
  listLateOrders,
  listReturnedOrders,
} from "@drumside/domain/today/attention.js";
import { listRepeatedOrders } from "@drumside/domain/today/repeatedEntries.js";
import { statuses } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { describeDisagreement } from "../standing/DisagreementNotice.js";
import RepeatedOrderSheet from "./RepeatedOrderSheet.js";

const getCustomerName = (records, { customerId }) =>
  records.get("customers", customerId)?.name;

const describeOrderRow = (records, order, detail) => ({
  title: getCustomerName(records, order),
  subtitle: joinDetails(getOrderTitle(order), detail),
  routeName: "OrderDetail",
  params: { orderId: order.id },
});

export const LATE_ORDERS = {
  ...statuses.due.late,
  title: "Late orders",
  listItems: listLateOrders,
  describeItem: (order, { records, format }) =>
    describeOrderRow(
      records,
      order,
      `Due ${formatDayOfWeek(order.dueDate, format)}`,
    ),
};

export const RETURNED_ORDERS = {
  ...statuses.stop.failed,
  title: "Couldn't deliver",
  listItems: listReturnedOrders,
  describeItem: (order, { records }) =>
    describeOrderRow(records, order, findOpenFailure(order).reason),
};

export const MISSED_DELIVERIES = {
  title: "Missed standing orders",
  icon: "repeat",
  tone: "red",
  listItems: (records, { today }) =>
    listMissedDeliveries(records, today).sort(compareDeliveries),
  describeItem: ({ customer, date }, { format }) => ({
    title: customer.name,
    subtitle: `${formatDayOfWeek(date, format)} was not confirmed or skipped`,
    routeName: "ThisWeek",
  }),
};

export const DIFFERING_QUANTITIES = {
  ...statuses.record.differs,
  title: "Check the quantities",
  listItems: (records, { today }) =>
    listDisagreements(records, records.list("standingOrders")).filter(
      ({ order, date }) => order || date >= today,
    ),
  describeItem(disagreement, { records }) {
    const { standingOrder, order, date } = disagreement;
    return {
      title: getCustomerName(records, standingOrder),
      subtitle: describeDisagreement(records, disagreement),
      routeName: order ? "OrderDetail" : "ThisWeek",
      params: order ? { orderId: order.id } : { date },
    };
  },
};

export const REPEATED_ORDERS = {
  title: "Ordered twice?",
  icon: "copy-outline",
  tone: "amber",
  listItems: listRepeatedOrders,
  describeItem: ({ entry, original }, { records }) => ({
    title: getCustomerName(records, entry),
    subtitle: `${getOrderTitle(entry)} is the same as ${getOrderTitle(original)}`,
    Sheet: RepeatedOrderSheet,
    params: { entry, original },
  }),
};
