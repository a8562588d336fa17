import { isValidPrice } from "@drumside/domain/costing/typedPrice.js";
import {
  calculateUnitMargin,
  estimateUnitCost,
} from "@drumside/domain/costing/unitCost.js";
import { isLooseUnit } from "@drumside/domain/products/units.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import Notice from "../Notice.js";

/** Null in a roastery whose green has no costs, which has not asked for margins. */
function describeGaps(records, gaps) {
  const codes = gaps
    .filter(({ type }) => type === "lot")
    .map(({ id }) => records.get("lots", id).code);
  const usesCosts = records.list("lots").some(({ costPerKg }) => costPerKg);
  return codes.length > 0 && usesCosts
    ? `No margin to show: there is no cost for ${codes.join(", ")}.`
    : null;
}

function describeMargin(product, { cost, margin, marginPct }, format) {
  const share = marginPct ? ` (${format.formatNumber(marginPct)}%)` : "";
  const lacksPackaging =
    product.isCoffee && !isLooseUnit(product.unit) && !product.packagingCost;
  const remark = lacksPackaging ? ", before packaging" : "";
  return `Margin ${format.formatMoney(margin)}${share} at today's cost of ${format.formatMoney(cost)}${remark}.`;
}

/** What `price` earns on one unit of `product`, which may be unsaved. */
export default function MarginNotice({ product, price }) {
  const format = useFormat();
  const records = useRecordSet();
  const roastery = useRoastery();
  if (!isValidPrice(price)) return null;
  const { cost, gaps } = estimateUnitCost(records, product, roastery);
  if (cost === null) {
    const message = describeGaps(records, gaps);
    return message && <Notice tone="slate" message={message} />;
  }
  const figures = calculateUnitMargin(price, cost);
  return (
    <Notice
      tone={isPositive(figures.margin) ? "violet" : "amber"}
      message={describeMargin(product, figures, format)}
    />
  );
}
