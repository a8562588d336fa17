import { isDeliveryCharge } from "@drumside/domain/orders/deliveryCharge.js";
import {
  listArchivedProducts,
  listRepeatedLines,
} from "@drumside/domain/orders/repeatOrder.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import { useWatch } from "react-hook-form";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";

export default function RepeatNotice({ order }) {
  const { formatCalendarDate, formatTimestampDate } = useFormat();
  const dueDate = useWatch({ name: "dueDate" });
  const dueText = dueDate ? `, due ${formatCalendarDate(dueDate)}` : "";
  const records = useRecordSet();
  const archivedProducts = listArchivedProducts(records, order);
  const repeatedLines = listRepeatedLines(records, order);
  const hasOneOffLines = order.lines.some(
    (line) =>
      !repeatedLines.includes(line) &&
      !isDeliveryCharge(line) &&
      !archivedProducts.some(({ id }) => id === line.productId),
  );
  return (
    <>
      <Notice
        icon="repeat"
        message={`Repeats ${order.number ?? "the last order"} (${formatTimestampDate(order.createdAt)}) at today's prices${dueText}.`}
      />
      {hasOneOffLines && (
        <Notice message="Samples and lines for that time only were left out." />
      )}
      {archivedProducts.map((product) => (
        <Notice
          key={product.id}
          tone="amber"
          message={`${getProductLabel(product)} is archived, so it was left out.`}
        />
      ))}
    </>
  );
}
