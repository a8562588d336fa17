import AppText from "../../components/AppText.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors, presets } from "../../theme/index.js";

export default function TotalRow({ label, amount }) {
  const { formatMoney } = useFormat();
  return (
    <Row accessible>
      <AppText variant="strong" style={presets.fill}>
        {label}
      </AppText>
      <AppText variant="title" color={colors.primary}>
        {formatMoney(amount)}
      </AppText>
    </Row>
  );
}
