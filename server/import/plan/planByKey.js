import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { getIndexKey } from "@drumside/domain/records/indexKeys.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { assignCodes } from "./assignCodes.js";
import { planCreate } from "./planCreate.js";
import {
  assertRequiredValues,
  describeChanges,
  toComparable,
} from "./rowValues.js";

/**
 * Defines `planRows` for a kind with a unique key. A row whose key is new runs
 * `create`; any other runs `update` with the filled cells that differ.
 *
 * - `keyName`: the computed key, which is made of the fields marked `isKey`
 * - `splitStages(rows)`: groups of rows, each planned before the next is read
 * - `loadReferences(source, rows, plan)`: loads what `prepareValues` reads
 * - `prepareValues(values, existing, plan, source)`: a row's values as command input
 */
export function definePlanByKey({
  keyName,
  create,
  update,
  splitStages = (rows) => [rows],
  loadReferences = async () => {},
  prepareValues = (values) => values,
}) {
  function planRow(plan, source, row, existing) {
    const values = prepareValues(row.values, existing, plan, source);
    if (!existing) return planCreate(plan.context, create, row, values);

    const { id } = existing;
    const changes = Object.fromEntries(
      Object.entries(parseInput(update.input, { ...values, id })).filter(
        ([field, value]) =>
          !plan.context.fields[field]?.isKey &&
          toComparable(value) !== toComparable(existing[field]),
      ),
    );
    if (Object.keys(changes).length === 0) {
      return plan.addOutcome("unchanged", row);
    }
    const describe = () => describeChanges(plan.context, existing, changes);
    return { row, command: update, input: { ...changes, id }, describe };
  }

  return async function planRows(plan, rows) {
    const { kind, fields, iterateChunks } = plan.context;
    const keyFields = Object.fromEntries(
      Object.entries(fields).filter(([, { isKey }]) => isKey),
    );
    const rowNumbersByKey = new Map();

    function claimKey(row) {
      assertRequiredValues(keyFields, row.values);
      const key = getIndexKey(kind, keyName, row.values);
      if (rowNumbersByKey.has(key)) {
        const message = `This ${RECORD_NOUNS[kind]} is already in row ${rowNumbersByKey.get(key)}`;
        throw new Refusal("duplicate_code", message);
      }
      rowNumbersByKey.set(key, row.rowNumber);
      return { row, key };
    }

    async function planChunk(chunk) {
      const source = plan.createSource();
      const keyedRows = chunk.flatMap(
        (row) => plan.checkRow(row, () => claimKey(row)) ?? [],
      );
      await source.loadBy(
        kind,
        keyName,
        keyedRows.map(({ key }) => key),
      );
      await loadReferences(source, chunk, plan);
      const changes = keyedRows.map(({ row, key }) => {
        const [existing] = source.findBy(kind, keyName, key);
        return plan.checkRow(row, () => planRow(plan, source, row, existing));
      });
      await plan.runChanges(source, changes.filter(Boolean));
    }

    for (const stage of splitStages(await assignCodes(plan.context, rows))) {
      for (const chunk of iterateChunks(stage, "checking")) {
        await planChunk(chunk);
      }
    }
  };
}
