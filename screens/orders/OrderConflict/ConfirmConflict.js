import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import ConflictLayout from "./ConflictLayout.js";
import OrderVersionCard from "./OrderVersionCard.js";

export default function ConfirmConflict({ order, change }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const canConfirm = order.status !== "cancelled";

  async function confirmCurrentVersion() {
    await engine.resendChange(change.clientId, { baseVersion: order.version });
    navigation.goBack();
  }

  return (
    <ConflictLayout
      order={order}
      change={change}
      advice={
        canConfirm
          ? "It differs from the order that you confirmed."
          : "It is cancelled, so it can no longer be confirmed."
      }
      followers={engine.listDependants([change])}
      mainButton={
        canConfirm && (
          <Button
            label="Confirm this version"
            onPress={confirmCurrentVersion}
          />
        )
      }
    >
      <OrderVersionCard title="Current version" order={order} />
    </ConflictLayout>
  );
}
