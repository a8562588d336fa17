import { useNavigation, useRoute } from "@react-navigation/native";
import ListRow from "../../components/ListRow.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { getChangeSubjectId } from "../../store/selectors.js";
import { statuses } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { useChangeDescription } from "./useChangeDescription.js";

const DETAIL_ROUTES = [
  { kind: "orders", name: "OrderDetail", param: "orderId" },
  { kind: "lots", name: "LotDetail", param: "lotId" },
  { kind: "customers", name: "CustomerDetail", param: "customerId" },
  { kind: "products", name: "ProductEditor", param: "productId" },
  { kind: "roastedStock", name: "BatchDetail", param: "batchId" },
  { kind: "cuppings", name: "CuppingDetail", param: "cuppingId" },
];

/** Whose order `id` is, and whether it is cancelled, which a refusal may not say. */
function getOrderDetails(records, id) {
  const order = records.get("orders", id);
  if (!order?.number) return undefined;
  return joinDetails(
    order.status === "cancelled" && statuses.order.cancelled.label,
    records.get("customers", order.customerId)?.name,
  );
}

/** Describes a change, and links to its record unless that is the open screen. */
export default function ChangeTitle({ change }) {
  const navigation = useNavigation();
  const currentRoute = useRoute();
  const describeChange = useChangeDescription();
  const id = getChangeSubjectId(change);
  const route = useWorkspace(({ records }) =>
    DETAIL_ROUTES.find(
      ({ kind, name }) => name !== currentRoute.name && records.get(kind, id),
    ),
  );
  const subtitle = useWorkspace(({ records }) => getOrderDetails(records, id));
  const openRecord = () =>
    navigation.navigate(route.name, { [route.param]: id });
  return (
    <ListRow
      title={describeChange(change)}
      subtitle={subtitle}
      onPress={route && openRecord}
    />
  );
}
