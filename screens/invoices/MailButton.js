import { getInvoiceEmail } from "@drumside/domain/invoicing/billingFields.js";
import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useApi } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";

/** Asks, and then calls `sendMail(api)`, which resolves to `{to, error}`. */
export default function MailButton({
  customerId,
  subject,
  label = "E-mail",
  sendMail,
  onSent,
  style,
}) {
  const api = useApi();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const customer = useRecord("customers", customerId);
  const email = getInvoiceEmail(customer);

  async function confirmAndSend() {
    const isConfirmed = await askConfirmation({
      icon: "mail-outline",
      title: `E-mail ${subject}?`,
      message: email
        ? `It goes to ${email}, and a reply comes to you.`
        : `${customer.name} has no e-mail address yet.`,
      confirmLabel: email ? "Send it" : "Add an address",
      isDestructive: false,
    });
    if (!isConfirmed) return;
    if (!email) {
      navigation.navigate("CustomerBilling", { customerId });
      return;
    }
    const result = await sendMail(api);
    onSent?.(result);
    showToast(
      result.error ? `Not sent. ${result.error}.` : `Sent to ${result.to}`,
    );
  }

  return (
    <Button
      label={label}
      icon="mail-outline"
      variant="secondary"
      isCompact
      onPress={confirmAndSend}
      style={style}
    />
  );
}
