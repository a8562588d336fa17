import {
  calculateDiscount,
  calculateNetTotal,
  calculateOrderTotal,
} from "@drumside/domain/orders/orderLines.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import AppText from "../../components/AppText.js";
import DetailList from "../../components/DetailList.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors, presets } from "../../theme/index.js";

export default function OrderTotal({ lines }) {
  const { formatMoney } = useFormat();
  const discount = calculateDiscount(lines);
  const hasDiscount = isPositive(discount);
  return (
    <>
      {hasDiscount && (
        <DetailList
          details={{
            Total: formatMoney(calculateOrderTotal(lines)),
            Discount: `−${formatMoney(discount)}`,
          }}
        />
      )}
      <Row accessible>
        <AppText variant="strong" style={presets.fill}>
          {hasDiscount ? "After discount" : "Total"}
        </AppText>
        <AppText variant="title" color={colors.primary}>
          {formatMoney(calculateNetTotal(lines))}
        </AppText>
      </Row>
    </>
  );
}
