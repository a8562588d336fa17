import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { getUnitKg } from "@drumside/domain/products/units.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import _ from "lodash";
import { throwRefusal } from "../refusals.js";
import { Catalog, describeEntry, normalizeName } from "./Catalog.js";

const MAX_OFFERED_ENTRIES = 5;

/** What identifies a record without a code. A generated code depends on the other records. */
const getNaturalKey = ({ name, unit, email = "" }) =>
  `name:${normalizeName(name)}:${unit ? getUnitKg(unit) : ""}:${email.toLowerCase()}`;

function askDuplicate({ questions, kind }, code, name, entries) {
  const options = entries.slice(0, MAX_OFFERED_ENTRIES).map((entry) => ({
    value: entries.length === 1 ? "same" : entry.code,
    label: `Yes, it is ${entry.code}, ${describeEntry(entry)}`,
  }));
  const title = _.compact([code, name]).join(", ");
  const row = { text: code ?? name, name: name ?? code, title };
  const about = { ...row, noun: RECORD_NOUNS[kind], code: entries[0].code };
  const answer = questions.ask("duplicate", about, { options });
  return answer === "same" ? entries[0] : _.find(entries, { code: answer });
}

/**
 * Resolves to a function that gives a customer's or product's `values` their code: the
 * row's own, a stored record's, or a generated one. The kind has `getName(values)`, and
 * `completeValues(values, entry, plan)`, whose `entry` is the stored record, if any.
 */
export async function createIdentifier(plan, rows) {
  const [codeField] = plan.keyFields;
  const catalog = await new Catalog(plan.kind).loadEntries(plan);
  const collectKeys = (field, normalize) =>
    new Set(_.compact(rows.map(({ values }) => values[field])).map(normalize));
  const getFileCodes = _.once(() => collectKeys(codeField, normalizeCode));
  const getFileEmails = _.once(() => collectKeys("email", _.toLower));
  const generateCode = _.memoize((key, name) =>
    catalog.generateCode(name, getFileCodes()),
  );

  function findEntry({ unit, email }, code, name) {
    const coded = code && catalog.findByCode(code);
    if (coded || catalog.isEmpty) return coded;
    const namesakes = name ? catalog.findByName(name, unit) : [];
    const sameEmail = catalog.findByEmail(email);
    const certain = _.intersection(namesakes, sameEmail);
    const isCertain = certain.length > 0;
    // Another row of the file is sure to be that record.
    const isInFile = (entry) =>
      getFileCodes().has(normalizeCode(entry.code)) ||
      (!code && !isCertain && getFileEmails().has(entry.email?.toLowerCase()));
    const similar = isCertain ? certain : [...namesakes, ...sameEmail];
    const entries = _.reject(similar, isInFile);
    if (entries.length === 0) return undefined;
    const isEvident =
      !code && entries.length === 1 && namesakes.includes(entries[0]);
    return isEvident ? entries[0] : askDuplicate(plan, code, name, entries);
  }

  return function identifyValues(values) {
    const [code, name] = [values[codeField], plan.getName(values)];
    if (!code && !name) plan.refuseMissing("name");
    if (!code && getFileCodes().size > 0 && _.size(values) === 1) {
      throwRefusal(
        `The row has only a name, so it may be a heading. Give it a ${plan.fields[codeField].label}, or remove it`,
      );
    }
    const entry = findEntry(values, code, name);
    plan.completeValues(values, entry, plan);
    if (!entry) plan.assertRequired(values);
    if (!entry && !code) values.naturalKey = getNaturalKey(values);
    values[codeField] =
      entry?.code ?? code ?? generateCode(values.naturalKey, values.name);
  };
}
