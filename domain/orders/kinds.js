import { normalizeCode } from "../codes/normalizeCode.js";
import { compareTexts } from "../records/comparators.js";
import { compareStrings } from "../values/collections.js";
import { END_OF_TIME } from "../values/dates.js";
import {
  getDeliveryTime,
  hasOpenUntracedWeight,
  isAwaitingPacking,
  isOrderOpen,
  OPEN_DEMAND_KEY,
} from "./orderState.js";

// Imported orders of one day share their `createdAt`.
const compareOrders = (left, right) =>
  compareStrings(right.createdAt, left.createdAt) ||
  compareTexts(right.number ?? "", left.number ?? "");

export const ORDER_KINDS = {
  orders: {
    noun: "order",
    audience: "user",
    compare: compareOrders,
    computedKeys: {
      codeKey: ({ code }) => normalizeCode(code),
      numberKey: ({ number }) => number && normalizeCode(number),
      demandKey: (order) => (isAwaitingPacking(order) ? OPEN_DEMAND_KEY : null),
      retentionKey: (order) =>
        isOrderOpen(order) ? END_OF_TIME : order.updatedAt,
    },
    multiEntryKeys: {
      batchId: ({ allocations }) => [
        ...new Set(allocations.flatMap(({ batchId }) => batchId ?? [])),
      ],
      packedUtcDate: ({ packedAt }) =>
        packedAt ? [packedAt.slice(0, 10)] : [],
      deliveredUtcDate(order) {
        const deliveredAt = getDeliveryTime(order);
        return deliveredAt ? [deliveredAt.slice(0, 10)] : [];
      },
      hasOpenUntracedWeight: (order) =>
        hasOpenUntracedWeight(order) ? [true] : [],
      packedProductId: ({ packedAt, lines }) =>
        lines
          .filter(({ unitKg }) => packedAt && unitKg)
          .map(({ productId }) => productId),
    },
    childTables: {
      lines: ["order_lines", "order_id"],
      history: ["order_events", "order_id"],
      allocations: ["order_allocations", "order_id"],
    },
    upgradeRecord: (order) => ({
      netTotal: order.total,
      shipToName: null,
      shipToAddress: null,
      isPaid: false,
      invoiceId: null,
      poNumber: null,
      revision: 1,
      followsOrderId: null,
      followUpOrderId: null,
      shortLines: [],
      sentLines: [],
      deliveryAttempts: [],
      acceptedUntracedKg: "0.000",
      editedVersion: order.version,
      linesVersion: order.version,
      ...order,
      allocations: order.allocations.map((item) => ({
        isStated: false,
        bags: null,
        ...item,
      })),
      lines: order.lines.map((line) => ({
        discountAmount: "0.00",
        unitKg: null,
        mark: null,
        ...line,
      })),
    }),
  },
};
