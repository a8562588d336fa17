import { confirmStandingOrder } from "@drumside/domain/standing/confirmStandingOrder.js";
import {
  adjustStandingOrder,
  skipStandingOrder,
} from "@drumside/domain/standing/dayCommands.js";
import { createStandingOrder } from "@drumside/domain/standing/standingOrder.js";

export const MONDAY = "2026-01-05";
export const TUESDAY = "2026-01-06";
export const FRIDAY = "2026-01-09";
export const WEEK = { from: MONDAY, to: "2026-01-11" };

/** Adds a café that gets 6 bags of 250 g every Tuesday and Friday. */
export async function addStandingOrder(roastery, fields = {}) {
  const customer = await roastery.addCustomer();
  const product = await roastery.addProduct();
  const standingOrder = await roastery.saveRecord(createStandingOrder, {
    customerId: customer.id,
    lines: [{ productId: product.id, qty: 6 }],
    weekdays: [2, 5],
    intervalWeeks: 1,
    startDate: MONDAY,
    ...fields,
  });
  const day = { standingOrderId: standingOrder.id, date: TUESDAY };
  const runOnDay = (command, dayFields) =>
    roastery.runCommand(command, { ...day, ...dayFields });
  const buildAdjustment = (qty, fromQty) => ({
    ...day,
    lines: [{ productId: product.id, qty, fromQty }],
  });
  return {
    roastery,
    customer,
    product,
    standingOrder,
    day,
    runOnDay,
    buildAdjustment,
    confirmDay: async (dayFields) =>
      (await runOnDay(confirmStandingOrder, dayFields)).orders[0],
    skipDay: (dayFields) => runOnDay(skipStandingOrder, dayFields),
    adjustDay: (qty) => runOnDay(adjustStandingOrder, buildAdjustment(qty)),
  };
}
