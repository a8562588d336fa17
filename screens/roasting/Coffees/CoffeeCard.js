import { listPacks } from "@drumside/domain/bagging/packs.js";
import {
  calculateSharePct,
  getProductRole,
} from "@drumside/domain/products/coffee.js";
import { getUnitLabel } from "@drumside/domain/products/units.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import Card from "../../../components/Card.js";
import DetailList from "../../../components/DetailList.js";
import RecordPills from "../../../components/RecordPills.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { spacing } from "../../../theme/index.js";
import { useCoffeeLabel } from "../useCoffeeLabel.js";

function getDetails(product, records, { formatNumber, formatWeight }) {
  const { id, sku, coffeeId, recipe, blendOf, roastLossPct, drumLoadKg } =
    product;
  if (getProductRole(product) !== "coffee") {
    return { SKU: sku, Coffee: records.get("products", coffeeId)?.name };
  }
  const items = [...recipe, ...blendOf];
  const components = items.map((item) => {
    const record = item.lotId
      ? records.get("lots", item.lotId)
      : records.get("products", item.coffeeId);
    const sharePct = formatNumber(calculateSharePct(items, record.id));
    const text = `${sharePct}% ${item.lotId ? record.code : record.name}`;
    const label = record.isArchived ? `${text} (archived)` : text;
    const nextLot = records.get("lots", item.nextLotId);
    return nextLot ? `${label}, then ${nextLot.code}` : label;
  });
  const packs = listPacks(records, id).filter(({ isArchived }) => !isArchived);
  return {
    [blendOf.length > 0 ? "Mixed from" : "Recipe"]:
      components.join("\n") || "None yet",
    "Roast loss": roastLossPct && `${formatNumber(roastLossPct)}%`,
    "Drum load": drumLoadKg && formatWeight(drumLoadKg),
    "Smallest load": product.usesFullLoads
      ? "A full drum"
      : product.minLoadKg && formatWeight(product.minLoadKg),
    Packs: packs.map(({ unit }) => getUnitLabel(unit)).join(", ") || "None yet",
  };
}

function CoffeeCard({ item: product }) {
  const navigation = useNavigation();
  const title = useCoffeeLabel(product.id);
  const details = getDetails(product, useRecordSet(), useFormat());
  return (
    <Card
      title={title}
      gap={spacing.small}
      onPress={() =>
        navigation.navigate("CoffeeEditor", { productId: product.id })
      }
    >
      <DetailList details={details} />
      <RecordPills record={product} />
    </Card>
  );
}

export default memo(CoffeeCard);
