import { StyleSheet } from "react-native";
import Button from "../../../components/Button.js";
import DeferredContent from "../../../components/DeferredContent.js";
import QrCodeButton from "../../../components/QrCodeButton.js";
import Row from "../../../components/Row.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecord, useRecordsWhere } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { spacing } from "../../../theme/index.js";
import CustomerAccountCard from "../../invoices/CustomerAccountCard.js";
import { useLastOrderLoader } from "../../orders/useLastOrderLoader.js";
import ComplaintLink from "../../roasting/complaints/ComplaintLink.js";
import FailedChanges from "../../sync/FailedChanges.js";
import InteractionSheet from "../InteractionSheet.js";
import ContactCard from "./ContactCard.js";
import InteractionTimeline from "./InteractionTimeline.js";
import OrderHistory from "./OrderHistory.js";
import PricesCard from "./PricesCard.js";
import RoutineCard from "./RoutineCard.js";

export default function CustomerDetailScreen({ navigation, route }) {
  const openSheet = useSheet();
  const loadLastOrder = useLastOrderLoader();
  const linked = useRecord("customers", route.params.customerId);
  const customerId = linked?.mergedIntoId ?? route.params.customerId;
  const customer = useRecord("customers", customerId);
  // OrderHistory adds the older ones to the cache.
  const hasOrders =
    useRecordsWhere("orders", "customerId", customerId).length > 0;
  if (!customer) return <MissingRecordScreen noun="customer" />;

  async function repeatLastOrder() {
    const { id } = await loadLastOrder(customer);
    navigation.navigate("OrderEditor", { customerId, repeatsOrderId: id });
  }

  function openInteractionSheet() {
    openSheet(InteractionSheet, { customerId });
  }

  return (
    <StackScreen
      title={customer.name}
      headerAction={
        <QrCodeButton type="cust" record={customer} title={customer.name} />
      }
      footer={
        <Row isWrapping>
          {!customer.isArchived && (
            <Button
              label="New order"
              variant="secondary"
              onPress={() => navigation.navigate("OrderEditor", { customerId })}
              style={styles.action}
            />
          )}
          <Button
            label="Log interaction"
            onPress={openInteractionSheet}
            style={styles.action}
          />
        </Row>
      }
    >
      <FailedChanges recordId={customerId} />
      <ContactCard customer={customer} />
      <CustomerAccountCard customerId={customerId} />
      {hasOrders && !customer.isArchived && (
        <Button
          label="Repeat last order"
          icon="repeat"
          variant="secondary"
          onPress={repeatLastOrder}
        />
      )}
      <PricesCard customerId={customerId} />
      <DeferredContent>
        <InteractionTimeline customerId={customerId} />
        <ComplaintLink customerId={customerId} />
        {!customer.isArchived && <RoutineCard customer={customer} />}
        <OrderHistory customerId={customerId} />
      </DeferredContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.gap },
});
