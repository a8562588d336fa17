import { canUpdateOrder } from "@drumside/domain/orders/orderState.js";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button.js";
import DetailList from "../../components/DetailList.js";
import EmptyState from "../../components/EmptyState.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useEngine, useOpenChange } from "../../hooks/useWorkspace.js";
import { presets, spacing } from "../../theme/index.js";
import { useDiscardChange } from "../sync/useDiscardChange.js";
import LinesCard from "./LinesCard.js";

const TITLE = "Reload and reapply";

function OrderVersion({ title, order }) {
  const { formatDate } = useFormat();
  const customer = useRecord("customers", order.customerId);
  return (
    <View style={styles.version}>
      <LinesCard title={title} lines={order.lines}>
        <DetailList
          details={{
            Customer: customer?.name,
            "Due date": order.dueDate ? formatDate(order.dueDate) : "None",
            Note: order.note,
          }}
        />
      </LinesCard>
    </View>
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
      <Notice
        tone="amber"
        message={
          canReapply
            ? `A teammate changed ${order.number} first, so your change is in conflict with theirs.`
            : `${order.number} is now ${order.status}, so your change can no longer be applied.`
        }
      />
      <Row gap={spacing.gap} align="flex-start" isWrapping>
        <OrderVersion title="Their version" order={order} />
        {isEdit && (
          <OrderVersion
            title="Your version"
            order={{ ...order, ...change.payload }}
          />
        )}
      </Row>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  version: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
