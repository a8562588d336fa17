import { useIsFocused } from "@react-navigation/native";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useRef } from "react";
import { useWorkspace } from "../../../hooks/useWorkspace.js";
import { selectPendingCount } from "../../../store/selectors.js";

const DELAY_MS = 300;
const MAX_DELAY_MS = 3000;

/** Calls `refetch` after records change, once the screen is in view and the queue has synced. */
export function useLiveRefetch(refetch) {
  const tables = useWorkspace((state) => state.tables);
  const isSynced = useWorkspace(selectPendingCount) === 0;
  const canRefetch = useIsFocused() && isSynced;
  const fetchedTables = useRef(tables);
  const scheduleRefetch = useMemo(
    () => debounce(refetch, DELAY_MS, { maxWait: MAX_DELAY_MS }),
    [refetch],
  );
  useEffect(() => scheduleRefetch.cancel, [scheduleRefetch]);
  useEffect(() => {
    if (!canRefetch || fetchedTables.current === tables) return;
    fetchedTables.current = tables;
    scheduleRefetch();
  }, [canRefetch, tables, scheduleRefetch]);
}
