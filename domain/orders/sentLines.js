import { Big, toMoney } from "../values/decimal.js";

export const isPackedShort = (order) => order.shortLines.length > 0;

/**
 * What an order sends: its lines, or what was packed if that differs. Each is a
 * line with `netAmount`, and the amounts add up to the order's `netTotal`. A
 * substitute has an `id` of its own, and `substitutesLineId`.
 */
export function listSentLines(order) {
  const lines = isPackedShort(order) ? order.sentLines : order.lines;
  return lines.map((line) => ({
    ...line,
    netAmount: toMoney(Big(line.lineTotal).minus(line.discountAmount)),
  }));
}
