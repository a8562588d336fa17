import Notice from "../../components/Notice.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { useCustomerDebt } from "./useCustomerDebt.js";

export default function CustomerDebtNotice({ customerId }) {
  const { summary, overdueText } = useCustomerDebt(customerId);
  if (!summary && !overdueText) return null;
  return (
    <Notice
      icon="wallet-outline"
      tone={overdueText ? "amber" : "violet"}
      message={joinDetails(summary, overdueText)}
    />
  );
}
