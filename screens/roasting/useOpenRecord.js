import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../hooks/useAction.js";
import { useEngine } from "../../hooks/useWorkspace.js";

const DETAIL_ROUTES = {
  orders: { routeName: "OrderDetail", idParam: "orderId" },
  roastedStock: { routeName: "BatchDetail", idParam: "batchId" },
};

/** Returns a press handler. A traced record can be older than the cache. */
export function useOpenRecord(kind, record, params) {
  const navigation = useNavigation();
  const engine = useEngine();
  const { routeName, idParam } = DETAIL_ROUTES[kind];
  const { runAction } = useAction(async () => {
    if (!engine.getRecords().get(kind, record.id)) {
      await engine.cacheRecords({ [kind]: [record] });
    }
    navigation.navigate(routeName, { [idParam]: record.id, ...params });
  });
  return runAction;
}
