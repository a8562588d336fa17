import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useApi, useIsOffline } from "./useWorkspace.js";

/** Data that only the server has. `fetchData(api)` runs again after a reconnect. */
export function useServerQuery(queryKey, fetchData, options) {
  const api = useApi();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey,
    queryFn: () => fetchData(api),
    networkMode: "always",
    retry: false,
    ...options,
  });

  const retryIfFailed = useEffectEvent(() => {
    if (query.isError) query.refetch();
  });
  useEffect(() => {
    if (!isOffline) retryIfFailed();
  }, [isOffline]);

  return query;
}
