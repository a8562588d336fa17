import { describeUnknownCode } from "@drumside/domain/codes/resolveCode.js";
import { listBatchChoices } from "@drumside/domain/packing/draws.js";
import { useState } from "react";
import Notice from "../../../components/Notice.js";
import CodeScanner from "../../../components/scanner/CodeScanner.js";
import Sheet from "../../../components/sheet/Sheet.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { useCodeLookup } from "../../scan/useCodeLookup.js";

/** Closes with a scanned batch of the coffee `productId`. */
export default function ScanBatchSheet({ productId, onClose }) {
  const engine = useEngine();
  const lookUpCode = useCodeLookup();
  const product = useRecord("products", productId);
  const [problem, setProblem] = useState(null);

  async function chooseBatch(text) {
    const { match } = await lookUpCode(text);
    const batch = listBatchChoices(engine.getRecords(), productId).find(
      ({ id }) => id === match?.id,
    );
    if (batch) {
      onClose(batch);
      return true;
    }
    setProblem(
      match
        ? `That is not a usable batch of ${product.name}`
        : describeUnknownCode(text),
    );
    return false;
  }

  return (
    <Sheet title="Scan a batch" onDismiss={onClose}>
      <CodeScanner
        hint={`A batch of ${product.name}, or its number.`}
        submitLabel="Choose"
        onScan={chooseBatch}
      >
        {problem && <Notice tone="red" message={problem} />}
      </CodeScanner>
    </Sheet>
  );
}
