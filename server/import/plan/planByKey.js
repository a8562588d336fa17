import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { getIndexKey } from "@drumside/domain/records/indexKeys.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { assignIds } from "./deriveRecordIds.js";
import {
  assertRequiredValues,
  describeChanges,
  describeValues,
  toComparable,
} from "./rowValues.js";

/**
 * Defines `planRows` for a kind with a unique key. A row whose key is new runs
 * `create`; any other runs `update` with the filled cells that differ.
 *
 * - `keyName`: the computed key, which is made of the fields marked `isKey`
 * - `createResolver(plan, rows)`: resolves to `row => values` that have those fields
 * - `splitStages(rows)`: groups of rows, each planned before the next is read
 * - `loadReferences(source, rows, plan)`: loads what `prepareValues` reads
 * - `prepareValues(values, existing, plan, source)`: the fields of the command's input that differ from `values`
 * - `describe(record, context)`: a new record in plain words
 */
export function definePlanByKey({
  keyName,
  create,
  update,
  createResolver = async () => (row) => row.values,
  splitStages = (rows) => [rows],
  loadReferences = async () => {},
  prepareValues = () => ({}),
  describe = describeValues,
}) {
  function planRow(plan, source, { row, key }) {
    const { context } = plan;
    const [existing] = source.findBy(context.kind, keyName, key);
    const prepared = prepareValues(row.values, existing, plan, source);
    // A spread gives each object its own hidden class, which slows every later read.
    const values = Object.assign({}, row.values, prepared);
    if (values.notice) plan.addNotice(values.notice);
    if (!existing) {
      assertRequiredValues(context.fields, values);
      return {
        row,
        command: create,
        input: parseInput(create.input, values),
        naturalKey: values.naturalKey ?? key,
        describe: (record) => describe(record, context),
      };
    }

    const { id } = existing;
    const changes = Object.entries(
      parseInput(update.input, { ...values, id }),
    ).filter(
      ([field, value]) =>
        !context.fields[field]?.isKey &&
        toComparable(value) !== toComparable(existing[field]),
    );
    if (changes.length === 0) return plan.addOutcome("unchanged", row);
    const previous = changes.map(([field]) => [field, existing[field]]);
    return {
      row,
      command: update,
      input: { ...Object.fromEntries(changes), id },
      previous: { ...Object.fromEntries(previous), id },
      describe: () => describeChanges(context, existing, changes),
    };
  }

  async function planRows(plan, rows) {
    const { kind, fields, iterateChunks } = plan.context;
    const keyFields = Object.keys(fields).filter(
      (field) => fields[field].isKey,
    );
    const resolveValues = await createResolver(plan, rows);
    const rowNumbersByKey = new Map();

    function claimKey(row) {
      const values = resolveValues(row);
      assertRequiredValues(fields, values, keyFields);
      const key = getIndexKey(kind, keyName, values);
      if (rowNumbersByKey.has(key)) {
        const message = `This ${RECORD_NOUNS[kind]} is already in row ${rowNumbersByKey.get(key)}`;
        throw new Refusal("duplicate_code", message);
      }
      rowNumbersByKey.set(key, row.rowNumber);
      const title = values.title ?? values[keyFields[0]];
      return { key, row: { rowNumber: row.rowNumber, title, values } };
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
      const changes = keyedRows.flatMap(
        (item) =>
          plan.checkRow(item.row, () => planRow(plan, source, item)) ?? [],
      );
      await assignIds(plan, source, changes);
      await plan.runChanges(source, changes);
    }

    for (const stage of splitStages(rows)) {
      for (const chunk of iterateChunks(stage, "checking")) {
        await planChunk(chunk);
      }
    }
  }

  // An undo reverts the changed fields with the same command.
  return Object.assign(planRows, { update });
}
