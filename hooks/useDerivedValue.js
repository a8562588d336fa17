import { useWorkspace } from "./useWorkspace.js";

/** For a costly `compute(records, options)`. store/createDeriver.js has the rules. */
export function useDerivedValue(compute, options) {
  return useWorkspace(({ derive }) => derive(compute, options));
}
