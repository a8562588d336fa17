import {
  listFollowUps,
  readFollowUps,
} from "@drumside/domain/orders/followUp.js";
import {
  findCurrentVersion,
  readCurrentVersion,
} from "@drumside/domain/orders/orderVersions.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";

// A change or a short delivery carries an imported order on in other records.

/** Loads what `listLinkedOrders` reads for each of `orders`. */
export const readLinkedOrders = (source, orders) =>
  Promise.all(
    orders
      .filter((order) => order.replacedByOrderId ?? order.followUpOrderId)
      .map(async ({ id }) =>
        readFollowUps(source, await readCurrentVersion(source, id)),
      ),
  );

/** The current version of `order` and then its follow-ups, without cancelled ones. */
export function listLinkedOrders(records, order) {
  const current = findCurrentVersion(records, order);
  return [current, ...listFollowUps(records, current)].filter(
    ({ status }) => status !== "cancelled",
  );
}

/** The changes that cancel linked `orders`, from the last: cancelling one can include its follow-up. */
export const listCancellations = (row, orders) =>
  orders.toReversed().map(({ id, number }) => ({
    row: { ...row, title: number },
    command: cancelOrder,
    input: { id },
    previous: { id },
    describe: () => "Cancelled in the shop",
  }));

/** Marks `orders` as paid, so that they are not offered for invoicing. */
export function planPayments(plan, row, orders) {
  const unpaidOrders = orders.filter(({ isPaid }) => !isPaid);
  if (unpaidOrders.length === 0) plan.addOutcome("unchanged", row);
  for (const order of unpaidOrders) {
    plan.putRecord("orders", { ...order, isPaid: true });
    plan.journal.previous.push({ id: order.id });
    plan.addOutcome("changed", { ...row, title: order.number }, () =>
      order.invoiceId
        ? "Paid in the shop. Record the payment on its invoice"
        : "Paid in the shop",
    );
  }
}
