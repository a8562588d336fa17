import {
  describeUnknownCode,
  resolveCode,
} from "@drumside/domain/codes/resolveCode.js";
import { useRef, useState } from "react";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import CountSheet from "./CountSheet.js";

/** The three ways to open a lot's CountSheet: scan it, pick it, or edit its entry. */
export function useCountActions(entries) {
  const records = useRecordSet();
  const openSheet = useSheet();
  const askConfirmation = useConfirm();
  const { formatWeight } = useFormat();
  const { pickItem: pickLot } = useRecordPicker("lots");
  const [scanError, setScanError] = useState(null);
  const isSheetOpen = useRef(false);

  // The camera keeps reading behind a sheet, and must not open a second one.
  async function runExclusive(showSheets) {
    if (isSheetOpen.current) return;
    isSheetOpen.current = true;
    setScanError(null);
    await showSheets();
    isSheetOpen.current = false;
  }

  async function countLot(lot) {
    const entry = entries.find(({ lotId }) => lotId === lot.id);
    const shouldCount =
      !entry ||
      (await askConfirmation({
        icon: "repeat",
        title: `Count ${lot.code} again?`,
        message: `This replaces the ${formatWeight(entry.countedKg)} that you counted.`,
        confirmLabel: "Count again",
        cancelLabel: "Keep it",
      }));
    if (shouldCount) await openSheet(CountSheet, { lot });
  }

  async function countScannedLot(text) {
    const match = resolveCode(records, text);
    if (match?.kind !== "lots") {
      setScanError(
        match ? "That is not a green lot's label" : describeUnknownCode(text),
      );
      return false;
    }
    await runExclusive(() => countLot(match.record));
    return true;
  }

  function countPickedLot() {
    runExclusive(async () => {
      const lot = await pickLot();
      if (lot) await countLot(lot);
    });
  }

  function editEntry(sheetProps) {
    runExclusive(() => openSheet(CountSheet, sheetProps));
  }

  return { scanError, countScannedLot, countPickedLot, editEntry };
}
