import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { formatSuggestedCode } from "@drumside/domain/customers/suggestCode.js";
import { getUnitKg } from "@drumside/domain/products/units.js";
import { readRecords } from "../../records/readRecordPages.js";
import { quoteCell } from "../cells/cellText.js";
import { AMBIGUOUS, normalizeName } from "../cells/referenceTypes.js";

// Products of one name differ by size, and 0.5 kg is 500 g.
function getNameKey({ name, unit = "" }) {
  const size = unit.startsWith("bag") ? getUnitKg(unit) : unit;
  return `${normalizeName(name)} ${size}`;
}

async function readStoredCodes({ database, roastery, kind }, codeField) {
  const takenCodes = new Set();
  const codesByName = new Map();
  for await (const record of readRecords(database, roastery.id, kind)) {
    const { name, [codeField]: code } = record;
    takenCodes.add(normalizeCode(code));
    for (const key of new Set([getNameKey(record), getNameKey({ name })])) {
      codesByName.set(key, codesByName.has(key) ? AMBIGUOUS : code);
    }
  }
  return { takenCodes, codesByName };
}

/** Resumes each stem's numbering, so that many similar names take linear time. */
function createCodeGenerator(takenCodes) {
  const numbersByStem = new Map();
  return function generateCode(name) {
    const stem = formatSuggestedCode(name, 1);
    let code = stem;
    while (takenCodes.has(code)) {
      numbersByStem.set(stem, (numbersByStem.get(stem) ?? 1) + 1);
      code = formatSuggestedCode(name, numbersByStem.get(stem));
    }
    takenCodes.add(code);
    return code;
  };
}

/**
 * If no row has a value for the field marked `isGenerated`, returns the rows
 * with the code of the stored record of that name, or else with a new code.
 */
export async function assignCodes(context, rows) {
  const { fields, kind } = context;
  const codeField = Object.keys(fields).find(
    (field) => fields[field].isGenerated,
  );
  if (!codeField || rows.some(({ values }) => values[codeField])) return rows;

  const { takenCodes, codesByName } = await readStoredCodes(context, codeField);
  const generateCode = createCodeGenerator(takenCodes);
  return rows.map(({ rowNumber, values, error }) => {
    const { name = "" } = values;
    const createRefusedRow = (message) => ({
      rowNumber,
      title: name,
      values,
      error: message,
    });
    if (error || !name) return createRefusedRow(error ?? "Name is required");

    const code = codesByName.get(getNameKey(values)) ?? generateCode(name);
    if (code === AMBIGUOUS) {
      return createRefusedRow(
        `${quoteCell(name)} is the name of several ${kind}. Add a column for the ${fields[codeField].label}`,
      );
    }
    return {
      rowNumber,
      title: `${code} · ${name}`,
      values: { [codeField]: code, ...values },
      error,
    };
  });
}
