import { hasWaitingChange } from "@drumside/domain/orders/orderVersions.js";
import { isPackedShort } from "@drumside/domain/orders/sentLines.js";
import Pill from "../../components/Pill.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";

const { hasChange, isChange, short, followUp } = statuses.orderMark;

/** The pills of an order that is part of a change or of a short delivery. */
export default function OrderMarks({ order }) {
  const isWaiting = useWorkspace(({ records }) =>
    hasWaitingChange(records, order),
  );
  return [
    isWaiting && hasChange,
    order.status === "draft" && order.replacesOrderId && isChange,
    isPackedShort(order) && short,
    order.followsOrderId && followUp,
  ]
    .filter(Boolean)
    .map((mark) => <Pill key={mark.label} {...mark} />);
}
