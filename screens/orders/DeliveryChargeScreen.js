import { setDeliveryCharge } from "@drumside/domain/orders/setDeliveryCharge.js";
import { useNavigation } from "@react-navigation/native";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import FormScreen from "../../components/form/FormScreen.js";
import NumberField from "../../components/form/NumberField.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useOpenChange, useRoastery } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import AdminGuard from "../backOffice/team/AdminGuard.js";

const TITLE = "Delivery charge";

function DeliveryChargeForm({ failedChange }) {
  const navigation = useNavigation();
  const { currency, deliveryCharge } = useRoastery();
  const product = useRecord("products", deliveryCharge?.productId);
  const form = useCommandForm({
    command: setDeliveryCharge,
    defaultValues: failedChange?.payload ?? {
      amount: product?.unitPrice ?? null,
      minimumTotal: deliveryCharge?.minimumTotal ?? null,
    },
    toFields: ({ amount, minimumTotal }) =>
      amount === null
        ? { amount: 0, minimumTotal: 0 }
        : { amount, minimumTotal },
    failedChange,
    onSaved() {
      navigation.goBack();
      showToast("Delivery charge saved");
    },
  });
  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save" submitsOnEnter>
      <Card>
        <NumberField
          name="amount"
          label="Charge"
          hint="Leave it empty to deliver every order free."
          suffix={currency}
        />
        <NumberField
          name="minimumTotal"
          label="Minimum order"
          hint="An order of at least this much, after discounts, has no charge."
          suffix={currency}
        />
      </Card>
      <AppText variant="secondary">
        {`New orders under the minimum get the charge as a line, which anyone can remove. To exempt a customer, give them a price of 0 for the product ${product?.name ?? "Delivery"}.`}
      </AppText>
    </FormScreen>
  );
}

export default function DeliveryChargeScreen({ route }) {
  const failedChange = useOpenChange(route.params?.changeId);
  return (
    <AdminGuard title={TITLE}>
      <DeliveryChargeForm failedChange={failedChange} />
    </AdminGuard>
  );
}
