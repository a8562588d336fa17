import {
  createOrder,
  updateOrder,
} from "@drumside/domain/orders/draftCommands.js";
import { mergeOrder } from "@drumside/domain/orders/mergeOrder.js";
import { pickOrderChanges } from "@drumside/domain/orders/orderEdits.js";
import {
  canCancelOrders,
  canUpdateOrder,
} from "@drumside/domain/orders/orderState.js";
import {
  buildReplacementFields,
  canReplaceOrder,
} from "@drumside/domain/orders/replacement.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { deriveId } from "@drumside/domain/values/ids.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useCurrentUser, useEngine } from "../../../hooks/useWorkspace.js";
import { spacing } from "../../../theme/index.js";
import ClashCards from "./ClashCards.js";
import { collectFailedEdits } from "./collectFailedEdits.js";
import ConflictLayout from "./ConflictLayout.js";
import OrderVersionCard from "./OrderVersionCard.js";

function getAdvice(order, { canReapply, canReplace, clashes }) {
  if (!canReapply && !canReplace) {
    const state = order.status === "cancelled" ? "cancelled" : "on its way";
    return `It is ${state}, so your change can no longer be applied.`;
  }
  if (clashes.length > 0) {
    return "The two changes conflict. Choose what stays.";
  }
  return canReapply
    ? "The two changes fit together, as shown."
    : `It is confirmed now, so your version has to replace it.${order.fulfillment === "packed" ? " It then goes back to picking." : ""}`;
}

export default function EditConflict({ order, change }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const user = useCurrentUser();
  const [choices, setChoices] = useState({});
  const { firstEdit, versions, absorbedIds, followers } = collectFailedEdits(
    engine,
    order,
    change,
  );
  const { clientId } = firstEdit;
  const { merged, clashes } = mergeOrder(versions, choices);
  const isAnswered = clashes.every(({ key }) => choices[key]);
  const changes = pickOrderChanges(order, merged);
  const canReapply = canUpdateOrder(order, changes);
  const canReplace = !canReapply && canReplaceOrder(order);
  const canApply = canReapply || canReplace;

  async function reapplyEdits() {
    const fields = { id: order.id, ...changes };
    const options = { base: order, absorbedIds };
    await engine.replaceChange(clientId, updateOrder, fields, options);
    navigation.goBack();
  }

  async function changeOrder() {
    // The change confirms its own version.
    const confirmationIds = followers
      .filter(({ command }) => command === confirmOrder.name)
      .map((follower) => follower.clientId);
    await engine.replaceChange(
      clientId,
      reviseConfirmedOrder,
      { id: order.id, ...changes },
      { absorbedIds: [...absorbedIds, ...confirmationIds] },
    );
    navigation.goBack();
  }

  async function draftChange() {
    const id = deriveId(clientId, "replacement");
    const fields = { ...buildReplacementFields({ ...order, ...merged }), id };
    await engine.replaceChange(clientId, createOrder, fields, { absorbedIds });
    navigation.replace("OrderDetail", { orderId: id });
  }

  const replaceOrder = canCancelOrders(user) ? changeOrder : draftChange;

  const openEditor = () =>
    navigation.replace("OrderEditor", {
      orderId: order.id,
      changeId: clientId,
      theirKeys: Object.keys(choices)
        .filter((key) => choices[key] === "theirs")
        .join(),
    });

  const showsResult = canApply && isAnswered;
  const myVersion = showsResult ? merged : versions.mine;
  return (
    <ConflictLayout
      order={order}
      change={firstEdit}
      advice={getAdvice(order, { canReapply, canReplace, clashes })}
      followers={followers}
      onEdit={canReapply && openEditor}
      mainButton={
        canApply && (
          <Button
            label={
              canReapply ? "Reapply my version" : "Replace with my version"
            }
            disabled={!isAnswered}
            onPress={canReapply ? reapplyEdits : replaceOrder}
          />
        )
      }
    >
      {canApply && (
        <ClashCards clashes={clashes} choices={choices} onChange={setChoices} />
      )}
      <Row gap={spacing.gap} align="flex-start" isWrapping>
        <OrderVersionCard
          title={showsResult ? "Both together" : "Your version"}
          order={myVersion}
          otherOrder={versions.theirs}
        />
        <OrderVersionCard
          title="Current version"
          order={versions.theirs}
          otherOrder={myVersion}
        />
      </Row>
    </ConflictLayout>
  );
}
