import { lineSchema } from "@drumside/domain/orders/orderLines.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import Card from "../../../components/Card.js";
import FormScreen from "../../../components/form/FormScreen.js";
import PickerField from "../../../components/form/PickerField.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useOpenChange } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import OrderTotal from "../OrderTotal.js";
import DeliveryFields from "./DeliveryFields.js";
import LineList from "./LineList.js";
import { useOrderForm } from "./useOrderForm.js";

function RunningTotal() {
  const lines = useWatch({ name: "lines" });
  return (
    <OrderTotal
      lines={lines.flatMap((line) => lineSchema.safeParse(line).data ?? [])}
    />
  );
}

function OrderEditor({ order, failedChange, initialFields }) {
  const navigation = useNavigation();
  const customerPicker = useRecordPicker("customers");
  // Typed lines must stay in view if a teammate confirms the order meanwhile.
  const [isDraft] = useState(!order || order.status === "draft");

  function handleSaved({ state, clientId, payload }) {
    if (state === "failed") {
      navigation.replace("OrderConflict", { changeId: clientId });
      return;
    }
    navigation.goBack();
    const openOrder = () =>
      navigation.navigate("OrderDetail", { orderId: payload.id });
    showToast(
      isDraft ? "Draft saved" : "Order saved",
      order ? undefined : { label: "Open", onPress: openOrder },
    );
  }

  const form = useOrderForm({
    order,
    failedChange,
    initialFields,
    onSaved: handleSaved,
  });
  return (
    <FormScreen
      form={form}
      title={order ? `Edit ${order.number ?? "order"}` : "New order"}
      summary={isDraft && <RunningTotal />}
      submitLabel={isDraft ? "Save draft" : "Save"}
    >
      {isDraft && (
        <>
          <Card>
            <PickerField
              name="customerId"
              label="Customer"
              placeholder="Choose a customer"
              picker={customerPicker}
            />
          </Card>
          <LineList />
        </>
      )}
      <Card>
        <DeliveryFields />
      </Card>
    </FormScreen>
  );
}

export default function OrderEditorScreen({ route }) {
  const { orderId, changeId, customerId } = route.params ?? {};
  const order = useRecord("orders", orderId);
  const failedChange = useOpenChange(changeId);
  if (orderId && !order) return <MissingRecordScreen noun="order" />;
  return (
    <OrderEditor
      order={order}
      failedChange={failedChange}
      initialFields={{ customerId }}
    />
  );
}
