import { canUpdateOrder } from "@drumside/domain/orders/orderState.js";
import { canReplaceOrder } from "@drumside/domain/orders/replacement.js";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useRecord, useUserName } from "../../hooks/useRecords.js";
import {
  useCurrentUser,
  useEngine,
  useOpenChange,
} from "../../hooks/useWorkspace.js";
import { presets, spacing } from "../../theme/index.js";
import { useDiscardChange } from "../sync/useDiscardChange.js";
import OrderVersionCard from "./OrderVersionCard.js";
import ReplaceWithEditButton from "./ReplaceWithEditButton.js";

const TITLE = "Reload and reapply";

function ConflictNotice({ order, canReapply }) {
  const currentUser = useCurrentUser();
  const { userId } = order.history.at(-1);
  const userName = useUserName(userId);
  const authorName = userId === currentUser.id ? "You" : userName;
  return (
    <Notice
      tone="amber"
      message={
        canReapply
          ? `${authorName} changed ${order.number} meanwhile, so the two changes are in conflict.`
          : `${order.number} is now ${order.status}, so your change can no longer be applied.`
      }
    />
  );
}

export default function OrderConflictScreen({ navigation, route }) {
  const engine = useEngine();
  const discardChange = useDiscardChange();
  const change = useOpenChange(route.params.changeId);
  const order = useRecord("orders", change?.payload.id);
  if (!order) {
    return (
      <StackScreen title={TITLE}>
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to reapply"
          message="This conflict is settled."
        />
      </StackScreen>
    );
  }

  async function reapplyChange() {
    await engine.resendChange(change.clientId, { baseVersion: order.version });
    navigation.goBack();
  }

  async function keepCurrentVersion() {
    if (await discardChange(change)) navigation.goBack();
  }

  const openEditor = () =>
    navigation.replace("OrderEditor", {
      orderId: order.id,
      changeId: change.clientId,
    });

  const isEdit = change.op === "update";
  const editedOrder = isEdit ? { ...order, ...change.payload } : undefined;
  const canReapply = isEdit
    ? canUpdateOrder(order, change.payload)
    : order.status === "draft";
  return (
    <StackScreen
      title={TITLE}
      footer={
        <>
          {canReapply && (
            <Button
              label={isEdit ? "Reapply my version" : "Confirm this version"}
              onPress={reapplyChange}
            />
          )}
          {!canReapply && isEdit && canReplaceOrder(order) && (
            <ReplaceWithEditButton editedOrder={editedOrder} change={change} />
          )}
          <Row gap={10}>
            {canReapply && isEdit && (
              <Button
                label="Edit mine"
                variant="secondary"
                onPress={openEditor}
                style={presets.grow}
              />
            )}
            <Button
              label="Discard mine"
              variant="danger"
              onPress={keepCurrentVersion}
              style={presets.grow}
            />
          </Row>
        </>
      }
    >
      <ConflictNotice order={order} canReapply={canReapply} />
      <Row gap={spacing.gap} align="flex-start" isWrapping>
        <OrderVersionCard
          title="Current version"
          order={order}
          otherOrder={editedOrder}
        />
        {isEdit && (
          <OrderVersionCard
            title="Your version"
            order={editedOrder}
            otherOrder={order}
          />
        )}
      </Row>
    </StackScreen>
  );
}
