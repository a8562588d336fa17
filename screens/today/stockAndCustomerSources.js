import { describeRhythm } from "@drumside/domain/customers/orderingRhythm.js";
import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { listReviewItems } from "@drumside/domain/roasting/reviewItems.js";
import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import {
  listLowLots,
  listQuietCustomers,
} from "@drumside/domain/today/attention.js";
import { statuses } from "../../theme/index.js";

export const ROASTED_STOCK = {
  ...statuses.review.untraced,
  title: "Roasted stock",
  listItems: (records, { roastery }) => listReviewItems(records, roastery),
  describeItem: ({ type, order, batch, kg }, { format }) => ({
    title: order ? getOrderTitle(order) : getBatchTitle(batch),
    subtitle: statuses.review[type].label,
    value: kg && format.formatWeight(kg),
    routeName: order ? "OrderDetail" : "NeedsALook",
    params: order && { orderId: order.id },
  }),
};

export const LOW_GREEN = {
  ...statuses.record.lowStock,
  title: "Low green stock",
  listItems: listLowLots,
  describeItem: (lot, { format }) => ({
    title: lot.code,
    subtitle: lot.origin,
    value: format.formatWeight(lot.onHandKg),
    routeName: "LotDetail",
    params: { lotId: lot.id },
  }),
};

export const QUIET_CUSTOMERS = {
  title: "Late to order",
  icon: "call-outline",
  tone: "sky",
  listItems: listQuietCustomers,
  describeItem: ({ id, name, rhythm }) => ({
    title: name,
    subtitle: describeRhythm(rhythm),
    routeName: "CustomerDetail",
    params: { customerId: id },
  }),
};
