import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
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
    await engine.submitChanges(
      advanceOrder,
      packedOrders.map(({ id }) => ({ id, from: "packed" })),
    );
    showToast(`${formatCount(packedOrders.length, "order")} are shipped`);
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
