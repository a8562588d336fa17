import { acceptUntraced } from "@drumside/domain/orders/batchCommands.js";
import { getUntracedKg } from "@drumside/domain/orders/orderState.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../components/Button.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";

/** Accepts the untraced orders among the review `items`, if there are several. */
export default function AcceptUntracedButton({ items }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const orders = items.flatMap(({ order }) => order ?? []);
  if (orders.length < 2) return null;
  const label = `Accept ${formatCount(orders.length, "untraced order")}`;

  async function acceptOrders() {
    const isConfirmed = await askConfirmation({
      icon: statuses.review.untraced.icon,
      title: `${label}?`,
      message:
        "They leave this list and stay untraced. You can still choose their batches later.",
      confirmLabel: "Accept them",
      isDestructive: false,
    });
    if (!isConfirmed) return;
    await engine.submitChanges(
      acceptUntraced,
      orders.map((order) => ({ id: order.id, kg: getUntracedKg(order) })),
    );
  }

  return (
    <Button
      label={label}
      variant="secondary"
      isCompact
      onPress={acceptOrders}
    />
  );
}
