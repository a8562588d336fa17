import EmptyState from "../../../components/EmptyState.js";
import QueryResult from "../../../components/QueryResult.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useLinkedOrder } from "./useLinkedOrder.js";

const renderNotFound = () => (
  <EmptyState
    icon="help-circle-outline"
    title="No such order"
    message="The link may be incomplete, or from another roastery."
  />
);

/** Fetches an order that this device does not hold. */
export default function UncachedOrderScreen({ orderId }) {
  const { query } = useLinkedOrder(orderId);
  const isNotFound = [404, 422].includes(query.error?.status);
  return (
    <StackScreen title="Order">
      {isNotFound ? (
        renderNotFound()
      ) : (
        <QueryResult query={query}>{renderNotFound}</QueryResult>
      )}
    </StackScreen>
  );
}
