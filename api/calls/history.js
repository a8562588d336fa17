import { HISTORY_PARENTS } from "@drumside/domain/records/historyPages.js";

const EXPECT_RECORDS = { isExpectedBody: ({ records }) => Boolean(records) };

export function createHistoryCalls({ get }) {
  return {
    /** Resolves to `{type, id, records}`. */
    lookUpCode: (code) => get("/lookup", { code }, EXPECT_RECORDS),

    /** Resolves to `{records}`. */
    fetchOrder: (id) => get(`/orders/${id}`, {}, EXPECT_RECORDS),

    /** Resolves to `{orderTimes}`: arrays of timestamps by customer id. */
    fetchOrderTimes: (before) =>
      get(
        "/order-times",
        { before },
        { isExpectedBody: ({ orderTimes }) => Boolean(orderTimes) },
      ),

    /** Resolves to `{records, nextBefore}`. `kind` is a key of HISTORY_PARENTS. */
    fetchHistoryPage({ kind, parentId, before }) {
      const path = `/${HISTORY_PARENTS[kind].parentKind}/${parentId}/${kind}`;
      return get(path, { before }, EXPECT_RECORDS);
    },
  };
}
