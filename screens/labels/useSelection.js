import { createContext, useState } from "react";

const NO_IDS = new Set();

/** Holds the result of `useSelection`. */
export const SelectionContext = createContext(null);

/** The selected ids of `kind`. Each kind keeps its own selection. */
export function useSelection(kind, initialIds) {
  const [idsByKind, setIdsByKind] = useState({ [kind]: new Set(initialIds) });

  function setSelected(ids, isSelected) {
    setIdsByKind((current) => {
      const nextIds = new Set(current[kind]);
      for (const id of ids) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return { ...current, [kind]: nextIds };
    });
  }

  return { selectedIds: idsByKind[kind] ?? NO_IDS, setSelected };
}
