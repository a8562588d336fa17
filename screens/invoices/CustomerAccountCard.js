import { isInvoicingSetUp } from "@drumside/domain/invoicing/billingFields.js";
import MenuCard from "../../components/MenuCard.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";
import { useCustomerDebt } from "./useCustomerDebt.js";

export default function CustomerAccountCard({ customerId }) {
  const roastery = useRoastery();
  const { summary, overdueText } = useCustomerDebt(customerId);
  if (!isInvoicingSetUp(roastery)) return null;
  const link = {
    icon: "wallet-outline",
    title: summary ?? "Owes nothing",
    subtitle: "Invoices and payments",
    routeName: "CustomerAccount",
    params: { customerId },
    children: overdueText && (
      <Row>
        <Pill {...statuses.invoice.overdue} label={overdueText} />
      </Row>
    ),
  };
  return <MenuCard links={[link]} />;
}
