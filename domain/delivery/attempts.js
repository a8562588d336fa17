import { compareStrings } from "../values/collections.js";

// `order.deliveryAttempts` holds `{userId, at}` with either `{recipientName,
// signature}`, which is a proof, or the `reason` why the delivery failed.

const isProof = (attempt) => "recipientName" in attempt;

const sortByTime = (attempts) =>
  [...attempts].sort((left, right) => compareStrings(left.at, right.at));

/** The proofs of a delivered order, oldest first. Undoing the step withdraws them. */
export function listProofs({ fulfillment, history, deliveryAttempts }) {
  if (fulfillment !== "delivered") return [];
  const undoCount = countUndoneSteps(history);
  return sortByTime(
    deliveryAttempts.filter(
      (attempt) => isProof(attempt) && attempt.undoCount === undoCount,
    ),
  );
}

export const countUndoneSteps = (history) =>
  history.filter(({ event }) => event === "reverted").length;

export const listFailures = ({ deliveryAttempts }) =>
  sortByTime(deliveryAttempts.filter((attempt) => !isProof(attempt)));

/** The latest failure of an order that has come back and not left again. */
export const findOpenFailure = (order) =>
  order.status === "confirmed" && order.fulfillment === "packed"
    ? listFailures(order).at(-1)
    : undefined;

/** Who has signed for the customer's orders, most recent first. */
export function listRecipientNames(records, customerId) {
  const proofs = records
    .findBy("orders", "customerId", customerId)
    .flatMap(listProofs);
  const names = sortByTime(proofs).map(({ recipientName }) => recipientName);
  return [...new Set(names.reverse())];
}
