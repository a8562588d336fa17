import { getDueState } from "@drumside/domain/orders/orderState.js";
import Pill from "../../components/Pill.js";
import { useFormat } from "../../hooks/useFormat.js";
import { statuses } from "../../theme/index.js";

export default function DuePill({ order }) {
  const dueState = getDueState(order, useFormat().today);
  return dueState && <Pill {...statuses.due[dueState]} />;
}
