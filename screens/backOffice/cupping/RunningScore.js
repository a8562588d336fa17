import { isDecimal } from "@drumside/domain/values/decimal.js";
import AppText from "../../../components/AppText.js";
import Column from "../../../components/Column.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { colors, presets } from "../../../theme/index.js";

export default function RunningScore({ caption, score }) {
  const { formatNumber } = useFormat();
  return (
    <Column gap={0} accessible style={presets.grow}>
      <AppText variant="secondary" align="center" numberOfLines={1}>
        {caption}
      </AppText>
      <AppText variant="tabTitle" align="center" color={colors.primary}>
        {isDecimal(score) ? formatNumber(score) : "–"}
      </AppText>
    </Column>
  );
}
