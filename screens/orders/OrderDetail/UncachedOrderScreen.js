import EmptyState from "../../../components/EmptyState.js";
import QueryResult from "../../../components/QueryResult.js";
import StackScreen from "../../../components/screen/StackScreen.js";

const renderNotFound = () => (
  <EmptyState
    icon="help-circle-outline"
    title="No such order"
    message="The link may be incomplete, or from another roastery."
  />
);

/** `query` is the request for an order that this device does not hold. */
export default function UncachedOrderScreen({ query }) {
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
