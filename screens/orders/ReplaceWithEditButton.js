import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button.js";
import { useEngine } from "../../hooks/useWorkspace.js";

/** Turns `change`, an edit that a confirmation overtook, into a replacement draft. */
export default function ReplaceWithEditButton({ editedOrder, change }) {
  const navigation = useNavigation();
  const engine = useEngine();

  async function createReplacement() {
    const { payload } = await engine.submitChange(
      createOrder,
      buildReplacementFields(editedOrder),
    );
    navigation.replace("OrderDetail", { orderId: payload.id });
    // Changes that build on it are not in the draft, so the user decides on those.
    if (engine.listDependants([change]).length === 0) {
      await engine.discardChange(change.clientId);
    }
  }

  return <Button label="Replace with my version" onPress={createReplacement} />;
}
