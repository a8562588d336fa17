import { createContext, useMemo, useState } from "react";

/** Holds the result of `useOrderSelection`. */
export const OrderSelectionContext = createContext(null);

const NO_IDS = new Set();

/** `isSelecting` starts with the first `selectIds` or `toggleId`, and ends with `endSelection`. */
export function useOrderSelection() {
  const [ids, setIds] = useState(null);
  return useMemo(
    () => ({
      isSelecting: ids !== null,
      selectedIds: ids ?? NO_IDS,
      selectIds: (nextIds) => setIds(new Set(nextIds)),
      endSelection: () => setIds(null),
      toggleId: (id) =>
        setIds((previousIds) => {
          const nextIds = new Set(previousIds);
          if (!nextIds.delete(id)) nextIds.add(id);
          return nextIds;
        }),
    }),
    [ids],
  );
}
