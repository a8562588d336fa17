import { calculateLineTotal } from "@drumside/domain/orders/orderLines.js";
import {
  formatQuantity,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import ListRow from "../../components/ListRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { statuses } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import OrderTotal from "./OrderTotal.js";

function LineRow({ line, onPress, children }) {
  const { formatMoney } = useFormat();
  const product = useRecord("products", line.productId);
  const hasDiscount = isPositive(line.discountAmount ?? 0);
  return (
    <ListRow
      title={product && getProductLabel(product)}
      subtitle={joinDetails(
        `${formatQuantity(line.qty, product)} × ${formatMoney(line.unitPrice)}`,
        line.grind,
        hasDiscount && `${formatMoney(line.discountAmount)} off`,
        statuses.lineMark[line.mark]?.label,
      )}
      value={formatMoney(calculateLineTotal(line))}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}

/** `renderMark(line)` goes under a line's quantity, and `footer` under the total. */
export default function LinesCard({
  title,
  lines,
  onLinePress,
  renderMark,
  footer,
  children,
}) {
  return (
    <Card title={title}>
      {children}
      {lines.length === 0 && (
        <AppText variant="secondary">No lines yet.</AppText>
      )}
      <DividedList>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} onPress={onLinePress}>
            {renderMark?.(line)}
          </LineRow>
        ))}
      </DividedList>
      <OrderTotal lines={lines} />
      {footer}
    </Card>
  );
}
