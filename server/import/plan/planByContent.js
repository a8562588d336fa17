import { hash } from "node:crypto";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { readRecords } from "../../records/readRecordPages.js";
import { assignIds } from "./deriveRecordIds.js";
import { References } from "./References.js";
import {
  assertRequiredValues,
  describeValues,
  toComparable,
} from "./rowValues.js";

function hashFields(record, fieldNames) {
  const values = fieldNames.map((field) => toComparable(record[field]));
  return hash("sha256", JSON.stringify(values), "base64");
}

/**
 * Returns `record => boolean`: whether a stored record equals it in the file's
 * columns. Each stored record matches once, so two equal rows are two records.
 */
async function createStoredMatcher(plan, similarityFields, similarNotice) {
  const { database, roastery, kind, sources } = plan.context;
  // Archiving a record must not make the next import add it again.
  const comparedFields = [...sources.columns.keys()].filter(
    (field) => field !== "isArchived",
  );
  const countsByHash = new Map();
  const similarityHashes = new Set();
  for await (const record of readRecords(database, roastery.id, kind)) {
    const contentHash = hashFields(record, comparedFields);
    countsByHash.set(contentHash, (countsByHash.get(contentHash) ?? 0) + 1);
    similarityHashes.add(hashFields(record, similarityFields));
  }

  return function matchStored(record) {
    if (countsByHash.size === 0) return false;
    const contentHash = hashFields(record, comparedFields);
    const count = countsByHash.get(contentHash) ?? 0;
    if (count > 0) {
      countsByHash.set(contentHash, count - 1);
    } else if (similarityHashes.has(hashFields(record, similarityFields))) {
      plan.addNotice(similarNotice);
    }
    return count > 0;
  };
}

/**
 * Defines `planRows` for a kind without a code, whose rows are only ever added.
 * `similarNotice` warns of rows that share `similarityFields` with a stored record.
 */
export function definePlanByContent({
  create,
  similarityFields,
  similarNotice,
}) {
  return async function planRows(plan, rows) {
    const { context } = plan;
    const matchStored = await createStoredMatcher(
      plan,
      similarityFields,
      similarNotice,
    );
    const lotCodes = rows.map(({ values }) => values.lotId);
    const lots = await References.load(plan, "lotId", lotCodes);
    const countsByKey = new Map();

    function planRow(row) {
      assertRequiredValues(context.fields, row.values);
      const lotId = lots.resolve(row.values.lotId).id;
      const input = parseInput(
        create.input,
        Object.assign({}, row.values, { lotId }),
      );
      const key = hashFields(input, Object.keys(context.fields));
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
      const naturalKey = `${key}:${countsByKey.get(key)}`;
      const describe = (record) => describeValues(record, context);
      return { row, command: create, input, naturalKey, describe };
    }

    for (const chunk of context.iterateChunks(rows, "checking")) {
      const source = plan.createSource();
      const changes = chunk.flatMap(
        (row) => plan.checkRow(row, () => planRow(row)) ?? [],
      );
      await assignIds(plan, source, changes);
      await plan.runChanges(source, changes, matchStored);
    }
  };
}
