import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  describeUnknownCode,
  resolveCode,
} from "@drumside/domain/codes/resolveCode.js";
import { RHYTHM_ORDER_COUNT } from "@drumside/domain/customers/orderingRhythm.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import {
  formatHistoryCursor,
  HISTORY_PAGE_SIZE,
  HISTORY_PARENTS,
} from "@drumside/domain/records/historyPages.js";
import { getComparator } from "@drumside/domain/records/kinds.js";
import { groupBy } from "@drumside/domain/values/collections.js";

export function lookUpCode(records, code) {
  const match = resolveCode(records, code);
  if (!match) {
    throw new Refusal("not_found", describeUnknownCode(code), { status: 404 });
  }
  const { type, kind, record } = match;
  return { type, id: record.id, records: { [kind]: [record] } };
}

export function readHistoryPage(records, kind, { id, query }) {
  const { parentKind, parentField } = HISTORY_PARENTS[kind];
  requireRecord(records, parentKind, id);
  const history = records
    .findBy(kind, parentField, id)
    .sort(getComparator(kind));
  const start = history.map(formatHistoryCursor).indexOf(query.before) + 1;
  const page = history.slice(start, start + HISTORY_PAGE_SIZE);
  const hasNextPage = start + page.length < history.length;
  return {
    records: { [kind]: page },
    nextBefore: hasNextPage ? formatHistoryCursor(page.at(-1)) : null,
  };
}

export function readOrder(records, id) {
  return { records: { orders: [requireRecord(records, "orders", id)] } };
}

export function readOrderTimes(records, before) {
  const orders = records
    .list("orders")
    .filter(
      ({ status, createdAt }) => status !== "cancelled" && createdAt < before,
    )
    .sort(getComparator("orders"));
  const entries = [...groupBy(orders, ({ customerId }) => customerId)].map(
    ([customerId, customerOrders]) => [
      customerId,
      customerOrders
        .slice(0, RHYTHM_ORDER_COUNT)
        .map(({ createdAt }) => createdAt),
    ],
  );
  return { orderTimes: Object.fromEntries(entries) };
}
