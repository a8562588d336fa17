import { searchCustomers } from "@drumside/domain/customers/customer.js";
import { ActivityIndicator } from "react-native";
import EmptyState from "../../components/EmptyState.js";
import NoResults from "../../components/NoResults.js";
import PartialListNotice from "../../components/PartialListNotice.js";
import RecordList from "../../components/RecordList.js";
import { colors } from "../../theme/index.js";
import CustomerCard from "./CustomerCard.js";
import { useLateCustomers } from "./useLateCustomers.js";

function EmptyList({ isLoading, hasLateCustomers }) {
  if (isLoading) {
    return <ActivityIndicator color={colors.primary} aria-label="Loading" />;
  }
  if (hasLateCustomers) return <NoResults noun="customers" />;
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="green"
      title="Nobody is late"
      message="After three orders, a customer appears here when the next one takes longer than usual."
    />
  );
}

export default function LateCustomerList({ customers, query }) {
  const { lateCustomers, isLoading, isPartial, retryFetch } =
    useLateCustomers(customers);
  const partialNotice = (
    <PartialListNotice noun="orders" onRetry={retryFetch} />
  );
  return (
    <RecordList
      items={searchCustomers(lateCustomers, query)}
      ItemComponent={CustomerCard}
      filterKey={query}
      header={isPartial ? partialNotice : null}
      empty={
        <EmptyList
          isLoading={isLoading}
          hasLateCustomers={lateCustomers.length > 0}
        />
      }
    />
  );
}
