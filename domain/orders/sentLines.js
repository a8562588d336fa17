import { getSentLines } from "../shelf/getSentLines.js";
import { Big, toMoney } from "../values/decimal.js";

export const isPackedShort = (order) => order.shortLines.length > 0;

/**
 * The sent lines, each with `netAmount`. The amounts add up to the order's
 * `netTotal`. A substitute has an `id` of its own, and `substitutesLineId`.
 */
export function listSentLines(order) {
  return getSentLines(order).map((line) => ({
    ...line,
    netAmount: toMoney(Big(line.lineTotal).minus(line.discountAmount)),
  }));
}

export const findShortLine = (order, line) =>
  order.shortLines.find(({ lineId }) => lineId === line.id);

export const listSentSubstitutes = (order, line) =>
  order.sentLines.filter(
    ({ substitutesLineId }) => substitutesLineId === line.id,
  );
