import { describeOrder } from "@drumside/domain/orders/orderIdentity.js";
import { findCurrentVersion } from "@drumside/domain/orders/orderVersions.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { useNavigation, useRoute } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import CancelAnywayButton from "./CancelAnywayButton.js";

/** Answers a change that an order's current version has overtaken. */
export default function CurrentOrderButton({ change }) {
  const navigation = useNavigation();
  const route = useRoute();
  const records = useRecordSet();
  const named = records.get("orders", change.payload.id);
  if (change.command === cancelOrder.name) {
    return <CancelAnywayButton change={change} />;
  }
  if (!named || route.name === "OrderDetail") return null;
  const { id: orderId } = findCurrentVersion(records, named);
  return (
    <Button
      isCompact
      label={`Open ${describeOrder(records, orderId)}`}
      onPress={() => navigation.navigate("OrderDetail", { orderId })}
    />
  );
}
