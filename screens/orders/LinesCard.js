import { calculateLineTotal } from "@drumside/domain/orders/orderLines.js";
import {
  formatQuantity,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import MenuRow from "../../components/MenuRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { joinDetails } from "../../utils/joinDetails.js";
import OrderTotal from "./OrderTotal.js";

function LineRow({ line, children }) {
  const { formatMoney } = useFormat();
  const product = useRecord("products", line.productId);
  return (
    <MenuRow
      routeName="ProductEditor"
      params={{ productId: line.productId }}
      title={product && getProductLabel(product)}
      subtitle={joinDetails(
        `${formatQuantity(line.qty, product)} × ${formatMoney(line.unitPrice)}`,
        line.grind,
      )}
      value={formatMoney(calculateLineTotal(line))}
    >
      {children}
    </MenuRow>
  );
}

/** `renderMark(line)` goes under a line's quantity. */
export default function LinesCard({ title, lines, renderMark, children }) {
  return (
    <Card title={title}>
      {children}
      {lines.length === 0 && (
        <AppText variant="secondary">No lines yet.</AppText>
      )}
      <DividedList>
        {lines.map((line, index) => (
          <LineRow key={index} line={line}>
            {renderMark?.(line)}
          </LineRow>
        ))}
      </DividedList>
      <OrderTotal lines={lines} />
    </Card>
  );
}
