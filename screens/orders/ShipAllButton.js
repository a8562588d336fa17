import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { isAtStep } from "@drumside/domain/orders/orderState.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../components/Button.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { statuses } from "../../theme/index.js";

const { icon } = statuses.fulfillment.shipped;

/** Advances `packedOrders`, if there are several. */
export default function ShipAllButton({ packedOrders }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const orderCountText = formatCount(packedOrders.length, "packed order");

  async function shipOrders() {
    const isConfirmed = await askConfirmation({
      icon,
      title: `Ship ${orderCountText}?`,
      message: "Each is marked as shipped now. This cannot be undone.",
      confirmLabel: "Mark them as shipped",
      isDestructive: false,
    });
    if (!isConfirmed) return;
    // A teammate may have cancelled or unpacked one while the prompt was open.
    const inputs = packedOrders
      .map(({ id }) => engine.getRecords().get("orders", id))
      .filter((order) => order && isAtStep(order, "packed"))
      .map(({ id }) => ({ id, from: "packed" }));
    await engine.submitChanges(advanceOrder, inputs);
    showToast(`Shipped ${formatCount(inputs.length, "order")}`);
  }

  if (packedOrders.length < 2) return null;
  return (
    <Button
      label={`Ship ${orderCountText}`}
      icon={icon}
      variant="secondary"
      onPress={shipOrders}
    />
  );
}
