import {
  addScan,
  listBagLines,
  listLineScans,
} from "@drumside/domain/packing/bagScans.js";
import { sumNumbers } from "@drumside/domain/values/collections.js";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import Button from "../../../components/Button.js";
import DividedList from "../../../components/DividedList.js";
import Notice from "../../../components/Notice.js";
import CodeScanner from "../../../components/scanner/CodeScanner.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { useCodeLookup } from "../../scan/useCodeLookup.js";
import ScannedLine from "./ScannedLine.js";

function describeProgress(lines, scans) {
  const scannedCount = lines.flatMap((line) =>
    listLineScans(scans, line),
  ).length;
  const totalCount = sumNumbers(lines, "qty");
  return scannedCount === totalCount
    ? "Every bag is ticked off"
    : `${scannedCount} of ${totalCount} ticked off`;
}

/** Ticks off `lines` in the form's `scans`. A wrong bag stops it until the packer answers. */
export default function BagScanner({ lines }) {
  const engine = useEngine();
  const lookUpCode = useCodeLookup();
  const { getValues, setValue } = useFormContext();
  const scans = useWatch({ name: "scans" });
  const bagLines = listBagLines(useRecordSet(), lines);
  const [{ problem, isRepeat }, setResult] = useState({});
  const setScans = (value) => setValue("scans", value, { shouldDirty: true });

  async function tickOffBag(text) {
    if (problem) {
      notificationAsync(NotificationFeedbackType.Error);
      return false;
    }
    // Caches a batch that only the server has.
    await lookUpCode(text);
    const result = addScan(engine.getRecords(), {
      lines,
      scans: getValues("scans"),
      text,
      atMs: Date.now(),
    });
    setResult(result);
    if (result.scans) setScans(result.scans);
    if (result.problem) notificationAsync(NotificationFeedbackType.Error);
    return true;
  }

  const stopNotice = problem && (
    <>
      <Notice tone="red" message={problem} />
      <Button
        label="Set it aside and go on"
        variant="danger"
        isCompact
        onPress={() => setResult({})}
      />
    </>
  );
  return (
    <>
      <CodeScanner
        title={describeProgress(bagLines, scans)}
        hint="Scan each bag's label or barcode."
        submitLabel="Add"
        onScan={tickOffBag}
      >
        {stopNotice}
      </CodeScanner>
      {isRepeat && <Notice message="That bag is already ticked off." />}
      <DividedList>
        {bagLines.map((line) => (
          <ScannedLine
            key={line.id}
            line={line}
            scans={listLineScans(scans, line)}
            onRemove={(scan) => setScans(scans.filter((item) => item !== scan))}
          />
        ))}
      </DividedList>
    </>
  );
}
