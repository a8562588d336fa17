import { Big } from "@drumside/domain/values/decimal.js";

const CURRENT_STOCK_HEADER =
  /left|remaining|hand|stock|current|balance|available|inventory/i;

/** An empty "Remaining" column may mean that nothing is left. */
const isUnusedColumn = ({ header, sample }) =>
  !sample && !/left|remaining/i.test(header);

/** Beside a stock column, the bags may be those that were once bought. */
function fillMissingStock(rows, stockColumn, questions) {
  for (const { title, values, error } of rows) {
    if (error || values.onHandKg || !Number(values.bags)) continue;
    const answer = questions.getAnswer({
      id: "onHandKg.default",
      message: `Some lots, such as ${title}, have bags but no number under “${stockColumn.header}”. How much of them is left?`,
      options: [
        { value: "none", label: "Nothing" },
        { value: "bags", label: "All their bags" },
      ],
    });
    if (answer === "none") values.onHandKg = "0";
  }
}

/** One open bag explains a difference of less than `bagWeightKg`. */
function isWeightOfBags({ onHandKg, bags, bagWeightKg }) {
  if (typeof onHandKg !== "string" || !bags || !bagWeightKg) return false;
  return Big(bags).times(bagWeightKg).minus(onHandKg).abs().lt(bagWeightKg);
}

/** Beside "Bags left", "Weight" may be the weight that was once bought. */
function isStockInBags(rows, stockColumn, bagsColumn, questions) {
  const isAmbiguous =
    CURRENT_STOCK_HEADER.test(bagsColumn.header) &&
    !CURRENT_STOCK_HEADER.test(stockColumn.header) &&
    rows.some(({ values }) => values.onHandKg && !isWeightOfBags(values));
  if (!isAmbiguous) return false;
  const answer = questions.getAnswer({
    id: "onHandKg.source",
    message: "Which column says how much is left?",
    options: [
      { value: "bags", label: bagsColumn.header },
      { value: "weight", label: stockColumn.header },
    ],
  });
  return answer === "bags";
}

/** In a file with a stock and a bags column, settles which one counts in each row. */
export function resolveStock(rows, { columns, questions }) {
  const stockColumn = columns.find(({ field }) => field === "onHandKg");
  const bagsColumn = columns.find(({ field }) => field === "bags");
  if (!stockColumn || !bagsColumn?.sample || isUnusedColumn(stockColumn)) {
    return;
  }
  if (isStockInBags(rows, stockColumn, bagsColumn, questions)) {
    for (const { values } of rows) delete values.onHandKg;
  } else {
    fillMissingStock(rows, stockColumn, questions);
  }
}
