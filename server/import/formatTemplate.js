import { formatCsvFile } from "../csv/formatCsv.js";
import { densityType, moistureType } from "./cells/numberTypes.js";
import { pricePerKgType } from "./cells/priceTypes.js";
import { weightType } from "./cells/weightTypes.js";
import { IMPORT_DEFINITIONS } from "./kinds/index.js";

/** A CSV file of the usual headers, which name their units. */
export function formatTemplate(kind, { weightUnit }) {
  const suffixesByType = new Map([
    [weightType, ` (${weightUnit})`],
    [pricePerKgType, ` per ${weightUnit}`],
    [moistureType, " (%)"],
    [densityType, " (g/L)"],
  ]);
  const headers = Object.values(IMPORT_DEFINITIONS[kind].fields)
    .filter(({ isRare }) => !isRare)
    .map(({ label, type }) => label + (suffixesByType.get(type) ?? ""));
  return formatCsvFile([headers]);
}
