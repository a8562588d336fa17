import { StyleSheet } from "react-native";
import Button from "../../../components/Button.js";
import QrCodeButton from "../../../components/QrCodeButton.js";
import Row from "../../../components/Row.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { spacing } from "../../../theme/index.js";
import FailedChanges from "../../sync/FailedChanges.js";
import InteractionSheet from "../InteractionSheet.js";
import ContactCard from "./ContactCard.js";
import InteractionTimeline from "./InteractionTimeline.js";
import OrderHistory from "./OrderHistory.js";

export default function CustomerDetailScreen({ navigation, route }) {
  const { customerId } = route.params;
  const openSheet = useSheet();
  const customer = useRecord("customers", customerId);
  if (!customer) return <MissingRecordScreen noun="customer" />;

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
      <InteractionTimeline customerId={customerId} />
      <OrderHistory customerId={customerId} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.gap },
});
