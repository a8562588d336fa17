import { assertImportSize } from "@drumside/domain/transfer/importLimits.js";
import { useState } from "react";
import { useServices } from "../../../hooks/useServices.js";

// Android and Windows report CSV files under several types.
const MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

let pickedFileCount = 0;

/** `file` is the latest picked `{id, name, bytes}`, or null. `pickFile` resolves to whether one was picked. */
export function useImportFile() {
  const { files } = useServices();
  const [file, setFile] = useState(null);

  async function pickFile() {
    const picked = await files.pickFile(MIME_TYPES);
    if (!picked) return false;
    assertImportSize(picked.size);
    const bytes = await picked.readBytes();
    setFile({ id: ++pickedFileCount, name: picked.name, bytes });
    return true;
  }

  return { file, pickFile };
}
