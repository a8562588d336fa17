import { listCoffeeBatches } from "@drumside/domain/packing/draws.js";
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
import { useCoffeeLabel } from "../useCoffeeLabel.js";
import WeightTable from "../WeightTable.js";
import PlanLinks from "./PlanLinks.js";

const ASSUMED_LOSS_NOTES = {
  recent: "The loss is assumed from this coffee's recent roasts.",
  usual: "The loss is assumed. Set this coffee's own under Recipe.",
};

function LoadsPill({ row: { loadKg, loadCount, isNearMiss, mixKg } }) {
  const { formatWeight } = useFormat();
  if (isPositive(mixKg)) {
    return <Pill {...statuses.plan.mix} label={`Mix ${formatWeight(mixKg)}`} />;
  }
  if (isNearMiss) return <Pill {...statuses.plan.nearMiss} />;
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
  const getName = (id) => records.get("products", id).name;
  const supplyRows = [
    { label: formatCount(orderCount, "order"), kg: row.orderedKg },
    { label: "Bags to keep", kg: row.minimumKg },
    ...row.blendDemand.map(({ blendId, kg }) => ({
      label: `For ${getName(blendId)}`,
      kg,
    })),
    { label: "Less fresh stock", kg: row.freshKg },
    { label: "Less already planned", kg: row.plannedKg },
  ].filter(({ kg }) => isPositive(kg));
  if (isPositive(row.mixKg)) {
    return [
      ...supplyRows,
      { label: "To mix", kg: row.mixKg, isTotal: true },
      ...row.components.map(({ coffeeId, kg }) => ({
        label: getName(coffeeId),
        kg,
      })),
    ];
  }
  if (row.loadCount === 0) return supplyRows;
  const lossPct = formatNumber(row.profile.lossPct);
  return [
    ...supplyRows,
    { label: "Short", kg: row.shortKg, isTotal: true },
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
  const title = useCoffeeLabel(product.id);
  const heldKg = sumKg(
    listCoffeeBatches(records, product.id).filter(({ isHeld }) => isHeld),
    "onHandKg",
  );
  const notes = [
    row.loadCount > 0 && ASSUMED_LOSS_NOTES[row.profile.lossSource],
    isPositive(staleKg) &&
      `${format.formatWeight(staleKg)} of stale stock is not counted.`,
    isPositive(row.spareBaggedKg) &&
      `${format.formatWeight(row.spareBaggedKg)} in bags that nothing here needs is not counted.`,
    isPositive(heldKg) &&
      `${format.formatWeight(heldKg)} on hold is not counted.`,
  ].filter(Boolean);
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
      {notes.length > 0 && (
        <AppText variant="secondary">{notes.join(" ")}</AppText>
      )}
      {row.isNearMiss && (
        <Notice
          tone="amber"
          message={`Today's roasts leave you ${format.formatWeight(row.shortKg)} short. That is too little for a load, so add one only if you need it.`}
        />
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
