import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import EmptyState from "../../../components/EmptyState.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useOpenChange } from "../../../hooks/useWorkspace.js";
import ChangeConflict from "./ChangeConflict.js";
import ConfirmConflict from "./ConfirmConflict.js";
import { CONFLICT_TITLE } from "./ConflictLayout.js";
import EditConflict from "./EditConflict.js";

export default function OrderConflictScreen({ route }) {
  const change = useOpenChange(route.params.changeId);
  const order = useRecord("orders", change?.payload.id);
  if (!order) {
    return (
      <StackScreen title={CONFLICT_TITLE}>
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to reapply"
          message="This conflict is settled."
        />
      </StackScreen>
    );
  }
  if (change.command === reviseConfirmedOrder.name) {
    return <ChangeConflict original={order} change={change} />;
  }
  const Conflict = change.op === "update" ? EditConflict : ConfirmConflict;
  // A choice is about the version that was shown, so a new one asks again.
  return <Conflict key={order.editedVersion} order={order} change={change} />;
}
