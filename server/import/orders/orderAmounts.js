import { Big, sumDecimals } from "@drumside/domain/values/decimal.js";
import { listOptions } from "../Questions.js";

export const hasGrossPrices = (sources) =>
  sources.columns
    .get("unitPrice")
    ?.words.some((word) => /^(inc|incl\w*|gross)$/.test(word));

/**
 * The `{amount, isPerLine}` of a column that holds each line's amount in some files,
 * and the order's in others. `amount` is undefined if no row has one.
 */
export function readAmount(
  rows,
  field,
  { questions, sources },
  expectedAmount,
) {
  const amounts = rows.flatMap(
    ({ values }) => values[field]?.amount ?? values[field] ?? [],
  );
  if (amounts.length === 0) return {};
  const first = Big(amounts[0]);
  const perLine = { amount: sumDecimals(amounts), isPerLine: true };
  if (amounts.some((amount) => !first.eq(amount))) return perLine;
  if (amounts.length === 1 || first.eq(0) || expectedAmount?.eq(first)) {
    return { amount: first };
  }
  if (expectedAmount?.eq(perLine.amount)) return perLine;
  const answer = questions.ask(`${field}.repeated`, () => ({
    message: `Each row of order ${rows[0].title} has ${first} under “${sources.columns.get(field).header}”. What is it?`,
    options: listOptions({
      once: "The whole order's, repeated",
      each: "Each line's own",
    }),
    answer: questions.findAnswer("amounts.repeated"),
  }));
  return answer === "each" ? perLine : { amount: first };
}
