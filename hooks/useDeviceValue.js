import { useQuery, useQueryClient } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { createDeviceValues } from "../store/deviceValues.js";
import { useServices } from "./useServices.js";
import { useWorkspace } from "./useWorkspace.js";

const updateMutex = new Mutex();

/**
 * Returns `[value, updateValue]` for state that survives a restart. `value` is
 * undefined while it loads. `updateValue(previous => next)` stores `next` before
 * it shows.
 */
export function useDeviceValue(name, defaultValue) {
  const { storage } = useServices();
  const identity = useWorkspace((state) => state.identity);
  const queryClient = useQueryClient();
  const { readValue, writeValue } = createDeviceValues(storage, identity);
  const queryOptions = {
    queryKey: ["deviceValue", name],
    queryFn: async () => (await readValue(name)) ?? defaultValue,
    networkMode: "always",
    staleTime: "static",
  };
  const { data: value } = useQuery(queryOptions);

  function updateValue(getNextValue) {
    return updateMutex.runExclusive(async () => {
      const next = getNextValue(await queryClient.fetchQuery(queryOptions));
      await writeValue(name, next);
      queryClient.setQueryData(queryOptions.queryKey, next);
    });
  }

  return [value, updateValue];
}
