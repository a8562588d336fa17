import { useNavigation, useRoute } from "@react-navigation/native";
import ListRow from "../../components/ListRow.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { getChangeSubjectId } from "../../store/selectors.js";
import { statuses } from "../../theme/index.js";
import { getDetailRoute, KINDS_WITH_DETAIL } from "../../utils/detailRoutes.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { useChangeDescription } from "./useChangeDescription.js";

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
  const kind = useWorkspace(({ records }) =>
    KINDS_WITH_DETAIL.find((candidate) => records.get(candidate, id)),
  );
  const route = kind && getDetailRoute(kind, id);
  const hasLink = route && route.name !== currentRoute.name;
  const subtitle = useWorkspace(({ records }) => getOrderDetails(records, id));
  const openRecord = () => navigation.navigate(route.name, route.params);
  return (
    <ListRow
      title={describeChange(change)}
      subtitle={subtitle}
      onPress={hasLink ? openRecord : undefined}
    />
  );
}
