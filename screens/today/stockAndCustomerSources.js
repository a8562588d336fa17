import { describeRhythm } from "@drumside/domain/customers/orderingRhythm.js";
import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { listReviewItems } from "@drumside/domain/roasting/reviewItems.js";
import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import {
  listLowLots,
  listUnconfirmedArrivals,
} from "@drumside/domain/today/attention.js";
import { listRepeatedReceipts } from "@drumside/domain/today/repeatedEntries.js";
import { selectQuietCustomers } from "../../store/lateCustomers.js";
import { statuses } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { describeRoastQuestion } from "../roasting/describeRoastQuestion.js";
import AcceptUntracedButton from "./AcceptUntracedButton.js";
import RepeatedReceiptSheet from "./RepeatedReceiptSheet.js";

function describeUntracedOrder({ order, kg }, { records, format }) {
  const customer = records.get("customers", order.customerId);
  return {
    title: joinDetails(getOrderTitle(order), customer?.name),
    subtitle: `${format.formatWeight(kg)} is untraced. Choose its batch, or accept it.`,
    routeName: "OrderDetail",
    params: { orderId: order.id },
  };
}

function describeBatchItem({ type, batch, kg, events }, { records, format }) {
  const product = records.get("products", batch.productId);
  return {
    title: joinDetails(getBatchTitle(batch), product?.name),
    subtitle:
      type === "roastTime"
        ? describeRoastQuestion(events, format, batch.parts.length > 0).label
        : `It gave ${format.formatWeight(kg)} more than the books had. Weigh what is left.`,
    routeName: "BatchDetail",
    params: { batchId: batch.id, mode: "edit" },
  };
}

export const ROASTED_STOCK = {
  ...statuses.review.untraced,
  name: "roastedStock",
  title: "Roasted stock",
  listItems: (records, { roastery }) => listReviewItems(records, roastery),
  describeItem: (item, context) =>
    item.order
      ? describeUntracedOrder(item, context)
      : describeBatchItem(item, context),
  Action: AcceptUntracedButton,
};

export const UNCONFIRMED_ARRIVALS = {
  ...statuses.record.arrivalUnconfirmed,
  title: "Has it arrived?",
  listItems: listUnconfirmedArrivals,
  describeItem: (lot, { format }) => ({
    title: lot.code,
    subtitle: `Expected ${format.formatCalendarDate(lot.arrivedAt)}`,
    value: format.formatWeight(lot.onHandKg),
    routeName: "LotDetail",
    params: { lotId: lot.id },
  }),
};

export const REPEATED_RECEIPTS = {
  title: "Received twice?",
  icon: "copy-outline",
  tone: "amber",
  listItems: listRepeatedReceipts,
  describeItem: ({ entry, original }, { records, format }) => ({
    title: records.get("lots", entry.lotId).code,
    subtitle: "Two people logged it",
    value: format.formatWeight(entry.deltaKg),
    Sheet: RepeatedReceiptSheet,
    params: { entry, original },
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
  selectItems: selectQuietCustomers,
  describeItem: ({ id, name, rhythm }) => ({
    title: name,
    subtitle: describeRhythm(rhythm),
    routeName: "CustomerDetail",
    params: { customerId: id },
  }),
};
