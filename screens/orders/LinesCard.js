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

function LineRow({ line, draftId, children }) {
  const { formatMoney } = useFormat();
  const product = useRecord("products", line.productId);
  return (
    <MenuRow
      routeName={draftId ? "OrderEditor" : "ProductEditor"}
      params={draftId ? { orderId: draftId } : { productId: line.productId }}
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

/**
 * A line opens its product, or else the editor of the draft `draftId`.
 * `renderMark(line)` goes under its quantity.
 */
export default function LinesCard({
  title,
  lines,
  draftId,
  renderMark,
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
          <LineRow key={index} line={line} draftId={draftId}>
            {renderMark?.(line)}
          </LineRow>
        ))}
      </DividedList>
      <OrderTotal lines={lines} />
    </Card>
  );
}
