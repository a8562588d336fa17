import { Refusal } from "../changes/Refusal.js";
import { MAX_AMOUNT } from "../limits.js";
import { Big } from "../values/decimal.js";
import { createDecimalSchema } from "../values/schemas.js";
import { sumAmounts } from "./amounts.js";

export const seenPaidTotalSchema = createDecimalSchema("Paid", {
  min: -MAX_AMOUNT,
  max: MAX_AMOUNT,
  decimalPlaces: 2,
})
  .optional()
  .describe(
    "What the user saw as paid on the invoices. A payment that may repeat one made since is refused",
  );

/** Two people who see one line of the bank statement both record it. */
export function assertNotRepeated(invoices, { amount, seenPaidTotal }) {
  if (seenPaidTotal === undefined) return;
  const paidTotal = sumAmounts(invoices, "paidTotal");
  const unseenAmount = Big(paidTotal).minus(seenPaidTotal);
  const isOverpaid = Big(amount).gt(sumAmounts(invoices, "balance"));
  if (unseenAmount.gt(0) && (unseenAmount.eq(amount) || isOverpaid)) {
    throw new Refusal(
      "payment_repeated",
      "A teammate recorded a payment for this in the meantime. Save yours again only if it is a separate one.",
    );
  }
}
