import { hasReachedStep } from "@drumside/domain/orders/orderState.js";
import {
  formatQuantity,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { isEqualDecimal } from "@drumside/domain/values/decimal.js";
import AppText from "../../../components/AppText.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { tones } from "../../../theme/index.js";

/** The version that `order` changes, while someone still has to confirm or pack it. */
function useEarlierVersion(order) {
  const earlier = useRecord("orders", order.replacesOrderId);
  const isPending =
    order.status !== "cancelled" && !hasReachedStep(order, "packed");
  return isPending ? earlier : undefined;
}

const findCounterpart = ({ lines }, { productId, grind, mark }) =>
  lines.find(
    (line) =>
      line.productId === productId &&
      line.grind === grind &&
      line.mark === mark,
  );

function ChangeText({ text }) {
  return (
    <AppText variant="label" color={tones.amber.text}>
      {text}
    </AppText>
  );
}

export function ChangedLineText({ order, line }) {
  const { formatMoney } = useFormat();
  const product = useRecord("products", line.productId);
  const earlier = useEarlierVersion(order);
  if (!earlier) return null;
  const earlierLine = findCounterpart(earlier, line);
  if (!earlierLine) return <ChangeText text="Added" />;
  const { qty, unitPrice } = earlierLine;
  if (qty === line.qty && isEqualDecimal(unitPrice, line.unitPrice)) {
    return null;
  }
  return (
    <ChangeText
      text={`Was ${formatQuantity(qty, product)} × ${formatMoney(unitPrice)}`}
    />
  );
}

function RemovedLineText({ line }) {
  const product = useRecord("products", line.productId);
  return (
    <ChangeText
      text={`Removed: ${formatQuantity(line.qty, product)} × ${getProductLabel(product)}`}
    />
  );
}

export function RemovedLines({ order }) {
  const earlierLines = useEarlierVersion(order)?.lines ?? [];
  return earlierLines
    .filter((line) => !findCounterpart(order, line))
    .map((line) => <RemovedLineText key={line.id} line={line} />);
}
