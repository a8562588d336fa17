import { z } from "zod";
import { normalizeCode } from "../codes/normalizeCode.js";
import { idSchema } from "../values/schemas.js";
import { getLatestEditTime, readEditTimes } from "./editTimes.js";
import { completeGroups } from "./fieldGroups.js";
import {
  assertUniqueCode,
  assertUnusedId,
  findDuplicate,
  requireRecord,
} from "./guards.js";
import { RECORD_NOUNS } from "./kinds.js";
import { createBaseListFields, mergeEdit } from "./mergeEdit.js";

/**
 * Defines the POST and PATCH commands of a record that is edited field by field.
 * PATCH carries only changed fields, so edits to different fields merge. Of two
 * edits to one field, the one that was made later wins.
 *
 * - `fields`: schemas of the editable fields
 * - `createOnlyFields`: schemas of fields that PATCH refuses
 * - `defaults`: values of the fields that POST may omit
 * - `groups`, `lists`: the object and list fields that PATCH merges; see mergeEdit.js
 * - `codeField`: the field that is unique per roastery, if any
 * - `readReferences(source, record, previous)`: loads what `finalizeRecord` reads
 * - `finalizeRecord(record, context, previous)`: checks rules, sets derived fields
 * - `getLabel(record, records)`: names the record in Sync status
 */
export function defineRecordCommands({
  name,
  kind,
  path,
  fields,
  createOnlyFields = {},
  defaults,
  groups,
  lists,
  codeField,
  readReferences = async () => {},
  finalizeRecord = (record) => record,
  getLabel,
}) {
  // Three spreads take three times as long, which an import of 100,000 rows notices.
  const mergeFields = (previous, input) =>
    Object.assign({}, defaults, previous, input);

  async function read(source, input) {
    const [previous] = await source.load(kind, [input.id]);
    if (input[codeField]) {
      const key = normalizeCode(input[codeField]);
      await source.loadBy(kind, `${codeField}Key`, [key]);
    }
    // A later edit may keep any of the stored references in force.
    await Promise.all([
      readReferences(source, mergeFields(previous, input), previous),
      previous && readReferences(source, previous, previous),
    ]);
  }

  function buildRecord(context, previous) {
    const { records, input } = context;
    if (input[codeField]) assertUniqueCode(records, kind, codeField, input);
    return finalizeRecord(mergeFields(previous, input), context, previous);
  }

  function applyUpdate(context) {
    const { id } = context.input;
    const previous = requireRecord(context.records, kind, id);
    const { fields, editTimes } = mergeEdit(context, previous, {
      groups,
      lists,
    });
    const record = buildRecord(
      { ...context, input: { id, ...fields } },
      previous,
    );
    return { records: { [kind]: [record], editTimes: [editTimes] } };
  }

  function describeChange(verb, { input, records }) {
    const record = { ...records.get(kind, input.id), ...input };
    return `${verb} ${RECORD_NOUNS[kind]} ${getLabel(record, records) ?? ""}`;
  }

  const createFields = Object.entries({ ...fields, ...createOnlyFields }).map(
    ([field, schema]) => [
      field,
      field in defaults ? schema.optional() : schema,
    ],
  );
  const readOnlyFields = Object.keys(createOnlyFields).map((field) => [
    field,
    z.never(`${field} cannot be edited directly`),
  ]);

  return {
    create: {
      name: `create${name}`,
      method: "POST",
      path,
      entity: kind,
      op: "create",
      input: z.object({
        id: idSchema.optional(),
        ...Object.fromEntries(createFields),
      }),
      read,
      apply(context) {
        assertUnusedId(context.records, kind, context.input.id);
        const input = completeGroups(context.input, undefined, groups);
        const record = buildRecord({ ...context, input }, undefined);
        return { records: { [kind]: [record] } };
      },
      findDuplicate: (records, input) =>
        input[codeField] && findDuplicate(records, kind, codeField, input),
      describe: (context) => describeChange("Add", context),
    },
    update: {
      name: `update${name}`,
      method: "PATCH",
      path: `${path}/:id`,
      entity: kind,
      op: "update",
      groups,
      input: z
        .object({ ...fields, ...Object.fromEntries(readOnlyFields) })
        .partial()
        .extend({ id: idSchema, ...createBaseListFields(lists, fields) }),
      read: (source, input) =>
        Promise.all([read(source, input), readEditTimes(source, input.id)]),
      getLatestTime: (records, { id }) => getLatestEditTime(records, id),
      apply: applyUpdate,
      describe: (context) => describeChange("Edit", context),
    },
  };
}
