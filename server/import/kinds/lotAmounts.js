import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { Big, toKg } from "@drumside/domain/values/decimal.js";
import { convertPriceToKg } from "@drumside/domain/values/pricePerWeight.js";
import { weighBags } from "../cells/lotTypes.js";
import { KG_PER_UNIT } from "../cells/weightUnits.js";
import { listOptions } from "../Questions.js";

/** Beside a stock column, the bags may be those that were once bought, or the reverse. */
function isStockInBags(
  { code, onHandKg, bags, bagWeightKg },
  { sources, questions },
) {
  if (!sources.hasValues("onHandKg")) return true;
  const getHeader = (field) => sources.columns.get(field).header;
  if (onHandKg === undefined) {
    const answer = questions.ask("onHandKg.default", () => ({
      message: `Some lots, such as ${code}, have bags but no number under “${getHeader("onHandKg")}”. How much of them is left?`,
      options: listOptions({ none: "Nothing", bags: "All their bags" }),
    }));
    return answer === "bags";
  }
  // One open bag explains a difference of less than its weight.
  const isConsistent =
    !bagWeightKg ||
    Big(bags).times(bagWeightKg).minus(onHandKg).abs().lt(bagWeightKg);
  if (isConsistent && !questions.findAnswer("onHandKg.source")) return false;
  const answer = questions.ask("onHandKg.source", () => ({
    message: `The bags and the weight of ${code} do not agree. Which says how much is left?`,
    options: listOptions({
      bags: getHeader("bags"),
      weight: getHeader("onHandKg"),
    }),
  }));
  return answer === "bags";
}

export function calculateStockKg(values, context) {
  const { onHandKg, bags } = values;
  if (bags === undefined) return onHandKg && toKg(onHandKg);
  return toKg(
    isStockInBags(values, context)
      ? weighBags(bags, values, context.sources)
      : (onHandKg ?? 0),
  );
}

function getBoughtKg(values, stockKg, sources) {
  if (sources.hasValues("boughtKg")) return values.boughtKg;
  return sources.isDerived("boughtKg")
    ? weighBags(values.bags ?? 0, values, sources)
    : stockKg;
}

export function calculateCostPerKg(values, stockKg, { sources }) {
  const { amount, basis } = values.costPerKg;
  if (basis === "lb") return convertPriceToKg(amount, basis);
  const paidKg =
    basis === "lot"
      ? getBoughtKg(values, stockKg, sources)
      : (KG_PER_UNIT[basis] ?? values.bagWeightKg);
  if (Number(paidKg) > 0) {
    return convertPriceToKg(Big(amount).div(paidKg), "kg");
  }
  const weight =
    basis === "lot" ? "the weight that was bought" : "a bag weight";
  throw new Refusal("invalid_input", `The cost of a ${basis} needs ${weight}`);
}
