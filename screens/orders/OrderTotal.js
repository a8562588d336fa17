import { calculateOrderTotal } from "@drumside/domain/orders/orderLines.js";
import AppText from "../../components/AppText.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors, presets } from "../../theme/index.js";

export default function OrderTotal({ lines }) {
  const { formatMoney } = useFormat();
  return (
    <Row accessible>
      <AppText variant="strong" style={presets.fill}>
        Total
      </AppText>
      <AppText variant="title" color={colors.primary}>
        {formatMoney(calculateOrderTotal(lines))}
      </AppText>
    </Row>
  );
}
