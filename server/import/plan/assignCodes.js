import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { formatSuggestedCode } from "@drumside/domain/customers/suggestCode.js";
import { getUnitKg } from "@drumside/domain/products/units.js";
import { readRecords } from "../../records/readRecordPages.js";
import { quoteCell } from "../cells/cellText.js";
import { normalizeName } from "../cells/referenceTypes.js";

const AMBIGUOUS = Symbol("ambiguous");

// Products of one name differ by size, and 0.5 kg is 500 g.
function getNameKey({ name, unit = "" }) {
  const size = unit.startsWith("bag") ? getUnitKg(unit) : unit;
  return `${normalizeName(name)} ${size}`;
}

/** Indexes the codes of the stored records, and those that `codedRows` add. */
async function readCodes({ database, roastery, kind }, codeField, codedRows) {
  const takenCodes = new Set();
  const codesByName = new Map();

  function addCode(record) {
    const { name = "", [codeField]: code } = record;
    if (takenCodes.has(normalizeCode(code))) return;
    takenCodes.add(normalizeCode(code));
    const keys = [getNameKey({ ...record, name }), getNameKey({ name })];
    for (const key of new Set(keys)) {
      codesByName.set(key, codesByName.has(key) ? AMBIGUOUS : code);
    }
  }

  for await (const record of readRecords(database, roastery.id, kind)) {
    addCode(record);
  }
  for (const { values } of codedRows) addCode(values);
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
 * Returns `rows`, where each without a value for the field marked `isGenerated`
 * has the code of the record of that name, or else a new code.
 */
export async function assignCodes(context, rows) {
  const { fields, kind } = context;
  const codeField = Object.keys(fields).find(
    (field) => fields[field].isGenerated,
  );
  const hasCode = ({ values }) => codeField in values;
  if (!codeField || rows.every(hasCode)) return rows;

  const codedRows = rows.filter(hasCode);
  const { takenCodes, codesByName } = await readCodes(
    context,
    codeField,
    codedRows,
  );
  const generateCode = createCodeGenerator(takenCodes);
  return rows.map((row) => {
    if (hasCode(row)) return row;
    const { rowNumber, values, error } = row;
    const { name = "" } = values;
    const createRefusedRow = (message) => ({
      rowNumber,
      title: name,
      values,
      error: message,
    });
    if (error || !name) return createRefusedRow(error ?? "Name is required");
    if (codedRows.length > 0 && Object.keys(values).length === 1) {
      return createRefusedRow(
        `The row has only a name, so it may be a heading. Give it a ${fields[codeField].label}, or remove it`,
      );
    }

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
