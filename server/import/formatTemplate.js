import { formatCsvFile } from "../csv/formatCsv.js";
import { fillTemplate } from "./cells/cellText.js";
import { IMPORT_DEFINITIONS } from "./kinds/index.js";

/** A CSV file of the usual headers, which name their units. */
export function formatTemplate(kind, roastery) {
  const { fields, templateFields } = IMPORT_DEFINITIONS[kind];
  const headers = templateFields.split(", ").map((field) => {
    const { label, templateSuffix = "" } = fields[field];
    return label + fillTemplate(templateSuffix, (name) => roastery[name]);
  });
  return formatCsvFile([headers]);
}
