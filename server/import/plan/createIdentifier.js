import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { quoteCell } from "../cells/cellText.js";
import { Catalog, getNaturalKey } from "./Catalog.js";
import { describeEntry } from "./References.js";

/**
 * Returns `row => values` with the code of the customer or product that the row is:
 * its own, a stored record's, or a generated one. `completeValues(values, entry, context)`
 * derives what the row lacks; `entry` is the stored record, or undefined for a new one.
 */
export async function createIdentifier(
  plan,
  rows,
  { codeField, getName, completeValues },
) {
  const { context } = plan;
  const { kind, fields, questions } = context;
  const catalog = await Catalog.load(context, kind);
  const listKeys = (field, normalize) =>
    new Set(
      rows.flatMap(({ values }) =>
        values[field] ? normalize(values[field]) : [],
      ),
    );
  const fileCodes = listKeys(codeField, normalizeCode);
  const generatedCodes = new Map();
  let fileEmails;
  for (const code of fileCodes) catalog.reserveCode(code);

  /** The stored records that no other row of the file is sure to be. */
  function listSimilar(values, name, code) {
    const namesakes = name ? catalog.findByName(name, values.unit) : [];
    const sameEmail = catalog.findByEmail(values.email);
    const certain = namesakes.filter((entry) => sameEmail.includes(entry));
    const isInFile = (entry) =>
      fileCodes.has(normalizeCode(entry.code)) ||
      (!code &&
        !certain.includes(entry) &&
        (fileEmails ??= listKeys("email", (email) => email.toLowerCase())).has(
          entry.email?.toLowerCase(),
        ));
    const entries = certain.length > 0 ? certain : [...namesakes, ...sameEmail];
    return { namesakes, entries: entries.filter((entry) => !isInFile(entry)) };
  }

  function findEntry(values, name) {
    const code = values[codeField];
    const coded = code && catalog.findByCode(code);
    if (coded) return coded;
    const { namesakes, entries } = listSimilar(values, name, code);
    if (entries.length === 0) return undefined;
    if (!code && entries.length === 1 && namesakes.includes(entries[0])) {
      return entries[0];
    }
    const answer = questions.askAboutValue("duplicate", code ?? name, () => ({
      message: `Is ${quoteCell([code, name].filter(Boolean).join(", "))} a ${RECORD_NOUNS[kind]} that you already have?`,
      problem: `${quoteCell(name ?? code)} may be a duplicate of ${entries[0].code}`,
      options: [
        ...entries.slice(0, 5).map((entry) => ({
          value: entries.length === 1 ? "same" : entry.code,
          label: `Yes, it is ${entry.code}, ${describeEntry(entry)}`,
        })),
        { value: "new", label: "No, add it" },
      ],
    }));
    return answer === "same"
      ? entries[0]
      : entries.find((entry) => entry.code === answer);
  }

  return function identifyRow({ values }) {
    const name = getName(values, context);
    if (!name && !values[codeField]) {
      throw new Refusal("missing_value", "Name is required");
    }
    if (
      !values[codeField] &&
      fileCodes.size > 0 &&
      Object.keys(values).length === 1
    ) {
      const message = `The row has only a name, so it may be a heading. Give it a ${fields[codeField].label}, or remove it`;
      throw new Refusal("invalid_input", message);
    }
    const entry = findEntry(values, name);
    const completed = completeValues(values, entry, context);
    const code = entry?.code ?? values[codeField];
    if (code === values[codeField] && code) return completed;
    if (code) return { ...completed, [codeField]: code };
    const naturalKey = getNaturalKey(completed);
    if (!generatedCodes.has(naturalKey)) {
      generatedCodes.set(naturalKey, catalog.generateCode(completed.name));
    }
    return {
      ...completed,
      naturalKey,
      [codeField]: generatedCodes.get(naturalKey),
    };
  };
}
