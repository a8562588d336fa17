import { acceptUntraced } from "@drumside/domain/orders/batchCommands.js";
import { getUntracedKg } from "@drumside/domain/orders/orderState.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import RecordList from "../../../components/RecordList.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { statuses } from "../../../theme/index.js";
import ReviewCard from "./ReviewCard.js";
import { useReviewItems } from "./useReviewItems.js";

function AcceptAllButton({ orders }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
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

  return <Button label={label} variant="secondary" onPress={acceptOrders} />;
}

export default function NeedsALookScreen() {
  const items = useReviewItems();
  const orders = items.flatMap(({ order }) => order ?? []);
  return (
    <StackScreen
      title="Needs a look"
      hasOwnScroll
      footer={orders.length > 1 && <AcceptAllButton orders={orders} />}
    >
      <RecordList
        items={items}
        ItemComponent={ReviewCard}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="green"
            title="It all adds up"
            message="Untraced coffee, open questions about roasts and differences on the shelf appear here."
          />
        }
      />
    </StackScreen>
  );
}
