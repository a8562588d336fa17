import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { isAtStep, isDueBy } from "@drumside/domain/orders/orderState.js";
import { hasWaitingChange } from "@drumside/domain/orders/orderVersions.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../components/Button.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { statuses } from "../../theme/index.js";

const { icon } = statuses.fulfillment.shipped;

const describeLeftOut = (count, reason) =>
  count > 0 ? ` It leaves out ${formatCount(count, "order")} ${reason}.` : "";

/** Advances those of `packedOrders` that are due by today, if there are several. */
export default function ShipAllButton({ packedOrders }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const { today } = useFormat();
  const isDue = (order) => isAtStep(order, "packed") && isDueBy(order, today);
  const isReady = (order) =>
    isDue(order) && !hasWaitingChange(engine.getRecords(), order);
  const dueOrders = packedOrders.filter(isReady);
  const dueCount = packedOrders.filter(isDue).length;
  const orderCountText = formatCount(dueOrders.length, "packed order");
  const laterText =
    describeLeftOut(packedOrders.length - dueCount, "due later") +
    describeLeftOut(dueCount - dueOrders.length, "with a change waiting");

  async function shipOrders() {
    const isConfirmed = await askConfirmation({
      icon,
      title: `Ship ${orderCountText}?`,
      message: `Each is marked as shipped now. This cannot be undone.${laterText}`,
      confirmLabel: "Mark them as shipped",
      isDestructive: false,
    });
    if (!isConfirmed) return;
    // A teammate may have cancelled, unpacked or postponed one while the prompt was open.
    const inputs = dueOrders
      .map(({ id }) => engine.getRecords().get("orders", id))
      .filter((order) => order && isReady(order))
      .map(({ id }) => ({ id, from: "packed" }));
    await engine.submitChanges(advanceOrder, inputs);
    showToast(`Shipped ${formatCount(inputs.length, "order")}`);
  }

  if (dueOrders.length < 2) return null;
  return (
    <Button
      label={`Ship ${orderCountText}`}
      icon={icon}
      variant="secondary"
      onPress={shipOrders}
    />
  );
}
