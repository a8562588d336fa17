import { useMemo } from "react";
import { useRecords } from "../../hooks/useRecords.js";

export function useHasRounds() {
  const customers = useRecords("customers");
  return useMemo(
    () => customers.some(({ round, isArchived }) => round && !isArchived),
    [customers],
  );
}
