import { formatCsvFile } from "../csv/formatCsv.js";
import { createCostParser, createStockParser } from "./cells/lotTypes.js";
import {
  createDensityParser,
  createMoistureParser,
} from "./cells/numberTypes.js";
import { createWeightParser } from "./cells/weightTypes.js";
import { IMPORT_DEFINITIONS } from "./kinds/index.js";

/** A CSV file of the usual headers, which name their units. */
export function formatTemplate(kind, { weightUnit }) {
  const suffixesByType = new Map([
    [createWeightParser, ` (${weightUnit})`],
    [createStockParser, ` (${weightUnit})`],
    [createCostParser, ` per ${weightUnit}`],
    [createMoistureParser, " (%)"],
    [createDensityParser, " (g/L)"],
  ]);
  const headers = Object.values(IMPORT_DEFINITIONS[kind].fields)
    .filter(({ isRare }) => !isRare)
    .map(
      ({ label, createParser }) =>
        label + (suffixesByType.get(createParser) ?? ""),
    );
  return formatCsvFile([headers]);
}
