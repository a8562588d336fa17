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
  const { formatWeight } = useFormat();
  const totalKg = sumDecimals(lots.map(({ onHandKg }) => onHandKg));
  const sortLabel = isSortedBySupply ? "Runs out first" : "By code";
  return (
    <Row>
      <AppText variant="secondary" style={presets.fill}>
        {formatWeight(totalKg)} in all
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
