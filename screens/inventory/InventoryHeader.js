import { getOnHandKg } from "@drumside/domain/inventory/lot.js";
import { sumDecimals } from "@drumside/domain/values/decimal.js";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { presets } from "../../theme/index.js";

export default function InventoryHeader({
  lots,
  isSortedBySupply,
  onToggleSort,
}) {
  const { formatWeight, today } = useFormat();
  const onHandKg = sumDecimals(lots.map((lot) => getOnHandKg(lot, today)));
  const expectedKg = sumDecimals(lots.map((lot) => lot.onHandKg)).minus(
    onHandKg,
  );
  const sortLabel = isSortedBySupply ? "Runs out first" : "By code";
  return (
    <Row>
      <AppText variant="secondary" style={presets.fill}>
        {formatWeight(onHandKg)} on hand
        {expectedKg.gt(0) && `\n${formatWeight(expectedKg)} expected`}
      </AppText>
      <Button
        isCompact
        variant="text"
        icon="swap-vertical"
        label={sortLabel}
        aria-label={`Sort: ${sortLabel}`}
        onPress={onToggleSort}
      />
    </Row>
  );
}
