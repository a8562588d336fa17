import { hash } from "node:crypto";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { getIndexKey } from "@drumside/domain/records/indexKeys.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import _ from "lodash";
import { z } from "zod";
import { normalizeText } from "../cells/cellText.js";
import { throwRefusal } from "../refusals.js";
import { deriveRecordId, describeEntry } from "./Catalog.js";
import { createIdentifier } from "./createIdentifier.js";
import { describeChanges, describeValues } from "./describeValues.js";
import { References } from "./References.js";

/** The form in which a stored value is compared with an imported one. */
function toComparable(value = null) {
  if (Array.isArray(value)) return JSON.stringify(value);
  return typeof value === "string" ? normalizeText(value) : value;
}

function hashFields(record, fieldNames) {
  const values = fieldNames.map((field) => toComparable(record[field]));
  return hash("sha256", JSON.stringify(values), "base64");
}

/** Adds `step` to the count of `key`, and returns the result. */
const addCount = (counts, key, step) =>
  counts.set(key, (counts.get(key) ?? 0) + step).get(key);

/**
 * For a kind without a key, resolves to `record => boolean`: whether a stored record equals
 * it in the file's columns. Each stored record matches once, so two equal rows are two records.
 */
async function createStoredMatcher(plan) {
  // Archiving a record must not make the next import add it again.
  const columns = [...plan.sources.columns.keys()];
  const comparedFields = _.without(columns, "isArchived");
  const counts = new Map();
  const similarHashes = new Set();
  for await (const record of plan.readStored(plan.kind)) {
    addCount(counts, hashFields(record, comparedFields), 1);
    similarHashes.add(hashFields(record, plan.similarFields));
  }
  return function matchStored(record) {
    if (counts.size === 0) return false;
    const contentHash = hashFields(record, comparedFields);
    if (addCount(counts, contentHash, -1) >= 0) return true;
    const isSimilar = similarHashes.has(hashFields(record, plan.similarFields));
    if (isSimilar) plan.addNotice(plan.similarNotice);
    return false;
  };
}

/** A record whose code was edited keeps its id, so the next attempt's id is taken. */
async function assignIds({ roastery, kind }, source, changes) {
  let pending = _.filter(changes, "naturalKey");
  for (let attempt = 1; pending.length > 0; attempt++) {
    for (const { input, naturalKey } of pending) {
      input.id = deriveRecordId(roastery, kind, naturalKey, attempt);
    }
    await source.load(kind, _.map(pending, "input.id"));
    pending = pending.filter(({ input }) => source.get(kind, input.id));
  }
}

function planUpdate(plan, row, existing) {
  const target = _.pick(existing, plan.targetFields ?? "id");
  const input = parseInput(plan.update.input, { ...row.values, ...target });
  const isChanged = (value, field) =>
    !plan.fields[field]?.isKey &&
    toComparable(value) !== toComparable(existing[field]);
  const changes = _.pickBy(input, isChanged);
  if (_.isEmpty(changes)) return plan.addOutcome("unchanged", row);
  return {
    row,
    command: plan.update,
    input: { ...changes, ...target },
    previous: { ..._.pick(existing, Object.keys(changes)), ...target },
    describe: () => describeChanges(existing, changes, plan),
  };
}

/** Plans a record for each row: a new one, or the filled cells that differ from a stored one. */
export async function planRecords(plan, rows) {
  const { kind, fields, keyName, keyFields, create } = plan;
  const inputSchema = z.compile(create.input);
  const referenceFields = Object.keys(_.pickBy(fields, "referenceKind"));
  const references = await Promise.all(
    referenceFields.map((field) => new References(plan, field).loadNamed(rows)),
  );
  const identifyValues = plan.getName && (await createIdentifier(plan, rows));
  const matchStored = keyName ? undefined : await createStoredMatcher(plan);
  const rowNumbersByKey = new Map();
  const countsByHash = new Map();

  /** A copy of the row with ids for its references, and with its key. A plan may be repeated. */
  function resolveRow({ rowNumber, title, values: cells }) {
    // A spread gives each object its own hidden class, which slows every later read.
    const values = Object.assign({}, cells);
    const entries = {};
    for (const reference of references.filter(({ field }) => cells[field])) {
      const { field } = reference;
      const size = field === "productId" ? cells.packSize : undefined;
      entries[field] = reference.resolveEntry(cells[field], size);
      values[field] = entries[field].id;
    }
    if (!keyName) return { rowNumber, title, values };
    identifyValues?.(values);
    plan.assertRequired(values, keyFields);
    const key = getIndexKey(kind, keyName, values);
    if (rowNumbersByKey.has(key)) {
      const message = `This ${RECORD_NOUNS[kind]} is already in row ${rowNumbersByKey.get(key)}`;
      throwRefusal(message);
    }
    rowNumbersByKey.set(key, rowNumber);
    const names = keyFields.map((field) =>
      entries[field] ? describeEntry(entries[field]) : values[field],
    );
    return { rowNumber, title: names.join(" · "), values, entries, key };
  }

  function planRow(row, source) {
    const { values, key } = row;
    const [existing] = key ? source.findBy(kind, keyName, key) : [];
    Object.assign(values, plan.prepareValues?.(row, existing, plan, source));
    if (values.notice) plan.addNotice(values.notice);
    if (existing) return planUpdate(plan, row, existing);
    plan.assertRequired(values);
    const input = parseInput(inputSchema, values);
    const content = !key && hashFields(input, Object.keys(fields));
    const naturalKey =
      values.naturalKey ??
      key ??
      `${content}:${addCount(countsByHash, content, 1)}`;
    const describe = plan.describeRecord ?? describeValues;
    return { row, command: create, input, naturalKey, describe };
  }

  for (const stage of plan.splitStages?.(rows, plan) ?? [rows]) {
    for (const chunk of plan.iterateChunks(stage)) {
      const resolved = plan.checkRows(chunk, resolveRow);
      const source = plan.createSource();
      for (const { kind: referenceKind, newEntries } of references) {
        for (const entry of newEntries.values()) {
          source.base.put(referenceKind, entry);
        }
      }
      const stored =
        keyName && (await source.loadBy(kind, keyName, _.map(resolved, "key")));
      await plan.loadRelated?.(source, resolved, stored, plan);
      const changes = plan.checkRows(resolved, (row) => planRow(row, source));
      await assignIds(plan, source, changes);
      await plan.runChanges(changes, source, matchStored);
    }
  }
  const records = plan.writes.list(kind);
  for (const reference of references) {
    await reference.createUsedRecords(records);
  }
}
