import { useNavigation, useRoute } from "@react-navigation/native";
import ListRow from "../../components/ListRow.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { getChangeSubjectId } from "../../store/selectors.js";
import { useChangeDescription } from "./useChangeDescription.js";

const DETAIL_ROUTES = [
  { kind: "orders", name: "OrderDetail", param: "orderId" },
  { kind: "lots", name: "LotDetail", param: "lotId" },
  { kind: "customers", name: "CustomerDetail", param: "customerId" },
];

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
  const openRecord = () =>
    navigation.navigate(route.name, { [route.param]: id });
  return (
    <ListRow title={describeChange(change)} onPress={route && openRecord} />
  );
}
