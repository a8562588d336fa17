import { findOpenFailure } from "@drumside/domain/delivery/attempts.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { statuses } from "../../theme/index.js";
import DuePill from "./DuePill.js";
import OrderMarks from "./OrderMarks.js";

export default function OrderPills({ order, style }) {
  return (
    <RecordPills record={order} style={style}>
      <Pill {...statuses.order[order.status]} />
      <Pill {...statuses.fulfillment[order.fulfillment]} />
      {findOpenFailure(order) && <Pill {...statuses.stop.failed} />}
      <OrderMarks order={order} />
      <DuePill order={order} />
    </RecordPills>
  );
}
