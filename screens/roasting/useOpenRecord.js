import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../hooks/useAction.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { getDetailRoute } from "../../utils/detailRoutes.js";

/** Returns a press handler. A traced record can be older than the cache. */
export function useOpenRecord(kind, record, params) {
  const navigation = useNavigation();
  const engine = useEngine();
  const { runAction } = useAction(async () => {
    if (!engine.getRecords().get(kind, record.id)) {
      await engine.cacheRecords({ [kind]: [record] });
    }
    const route = getDetailRoute(kind, record.id);
    navigation.navigate(route.name, { ...route.params, ...params });
  });
  return runAction;
}
