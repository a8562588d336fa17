import { describeShortLine } from "@drumside/domain/orders/describeShortLine.js";
import { isAtStep } from "@drumside/domain/orders/orderState.js";
import { canReplaceOrder } from "@drumside/domain/orders/replacement.js";
import {
  findShortLine,
  isPackedShort,
} from "@drumside/domain/orders/sentLines.js";
import {
  formatQuantity,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { useNavigation } from "@react-navigation/native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { presets, tones } from "../../../theme/index.js";
import LinesCard from "../LinesCard.js";
import { useOrderActions } from "../useOrderActions.js";
import { ChangedLineText, RemovedLines } from "./LineChanges.js";

function ShortLineText({ order, line }) {
  const { formatMoney } = useFormat();
  const shortLine = findShortLine(order, line);
  const substitute = order.sentLines.find(
    ({ substitutesLineId }) => substitutesLineId === line.id,
  );
  const product = useRecord("products", line.productId);
  const otherProduct = useRecord("products", substitute?.productId);
  if (!shortLine) return null;
  const packedText = `${formatQuantity(shortLine.packedQty, product)} packed`;
  const substituteText = otherProduct
    ? ` for ${formatQuantity(substitute.qty, otherProduct)} × ${getProductLabel(otherProduct)} at ${formatMoney(substitute.unitPrice)}`
    : "";
  return (
    <AppText variant="label" color={tones.amber.text}>
      {`${packedText}, ${describeShortLine(line, shortLine, product)}${substituteText}`}
    </AppText>
  );
}

function SentTotal({ order }) {
  const { formatMoney } = useFormat();
  return (
    <Row accessible>
      <AppText variant="strong" style={presets.fill}>
        To pay for what was packed
      </AppText>
      <AppText variant="cardTitle">{formatMoney(order.netTotal)}</AppText>
    </Row>
  );
}

function PackShortButton({ order }) {
  const { packInSheet } = useOrderActions(order);
  return (
    <Button
      isCompact
      label="Pack short"
      icon="remove-circle-outline"
      variant="secondary"
      onPress={packInSheet}
    />
  );
}

function getEditorParams(order) {
  if (order.status === "draft") return { orderId: order.id };
  return canReplaceOrder(order) ? { replacesOrderId: order.id } : null;
}

/** A line opens the order's editor for as long as the order can change. */
export default function OrderLinesCard({ order }) {
  const navigation = useNavigation();
  const params = getEditorParams(order);
  return (
    <LinesCard
      title="Lines"
      lines={order.lines}
      onLinePress={
        params ? () => navigation.navigate("OrderEditor", params) : undefined
      }
      renderMark={(line) => (
        <>
          <ShortLineText order={order} line={line} />
          <ChangedLineText order={order} line={line} />
        </>
      )}
      footer={
        <>
          <RemovedLines order={order} />
          {isPackedShort(order) && <SentTotal order={order} />}
          {isAtStep(order, "picking") && <PackShortButton order={order} />}
        </>
      }
    />
  );
}
