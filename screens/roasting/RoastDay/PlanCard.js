import { getProductLabel } from "@drumside/domain/products/product.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { sumKg, sumKgBy } from "@drumside/domain/values/kg.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import Notice from "../../../components/Notice.js";
import Pill from "../../../components/Pill.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { spacing, statuses } from "../../../theme/index.js";
import WeightTable from "../WeightTable.js";
import PlanLinks from "./PlanLinks.js";

function LoadsPill({ row: { loadKg, loadCount } }) {
  const { formatWeight } = useFormat();
  if (loadCount === 0) return <Pill {...statuses.plan.covered} />;
  return (
    <Pill
      {...statuses.plan.short}
      label={`${loadCount} × ${formatWeight(loadKg)}`}
    />
  );
}

function listArithmetic(row, records, { formatNumber }) {
  const orderCount = sumKgBy(row.demand, "orderId").length;
  const supplyRows = [
    { label: formatCount(orderCount, "order"), kg: row.orderedKg },
    { label: "Less fresh stock", kg: row.freshKg },
    { label: "Less already planned", kg: row.plannedKg },
  ].filter(({ kg }) => isPositive(kg));
  if (row.loadCount === 0) return supplyRows;
  const lossPct = formatNumber(row.profile.lossPct);
  return [
    ...supplyRows,
    { label: "To roast", kg: row.shortKg, isTotal: true },
    { label: `Green at ${lossPct}% loss`, kg: row.greenKg, isTotal: true },
    ...row.inputs.map(({ lotId, kg }) => ({
      label: records.get("lots", lotId).code,
      kg,
    })),
  ];
}

export default function PlanCard({ row, dueBy }) {
  const format = useFormat();
  const records = useRecordSet();
  const { product, staleKg, productionOrders } = row;
  const title = getProductLabel(product);
  const laterKg = sumKg(
    productionOrders.filter(({ roastDate }) => roastDate > dueBy),
    "targetKg",
  );
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      accessory={<LoadsPill row={row} />}
      gap={spacing.small}
    >
      <WeightTable rows={listArithmetic(row, records, format)} />
      {isPositive(staleKg) && (
        <AppText variant="secondary">
          {format.formatWeight(staleKg)} of stale stock is not counted.
        </AppText>
      )}
      {isPositive(laterKg) && (
        <Notice
          tone="amber"
          message={`${format.formatWeight(laterKg)} is planned for a later day.`}
        />
      )}
      {row.loadCount > 0 && product.recipe.length === 0 && (
        <Notice tone="amber" message="No recipe yet, so no green is planned." />
      )}
      <PlanLinks product={product} demand={row.demand} />
    </Card>
  );
}
