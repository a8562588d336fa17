import { z } from "zod";
import { MAX_BATCH_SIZE } from "../limits.js";
import { deriveId } from "../values/ids.js";
import {
  createListSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";
import { parseInput } from "./parseInput.js";
import { FAILED_DEPENDENCY_STATUS, isFinalStatus } from "./protocol.js";
import { Refusal } from "./Refusal.js";

/** The fields that every write accepts besides its command's input. */
export const envelopeSchema = z.object({
  clientId: idSchema.optional(),
  after: createListSchema(idSchema, MAX_BATCH_SIZE).optional(),
  at: timestampSchema.optional(),
  cursor: z.string().nullish(),
});

const parseId = (value) => idSchema.safeParse(value).data;

/** The clientIds whose receipts `executeChanges` needs in `commit.receipts`. */
export function listReceiptIds(changes) {
  return changes.flatMap(({ fields }) => {
    const after = envelopeSchema.shape.after.safeParse(fields.after).data ?? [];
    return [parseId(fields.clientId), ...after].filter(Boolean);
  });
}

/**
 * Runs `changes` (`{command, fields}`) in order against an open Commit and
 * returns one `{status, body}` response for each. A change that also has a
 * `refusal` gets that as its response, unless it has a receipt.
 */
export async function executeChanges(commit, changes) {
  const parsedChanges = changes.map((change) => parseChange(commit, change));
  // Concurrent reads let the source answer a whole batch with a few queries.
  await Promise.all(
    parsedChanges
      .filter(({ input, clientId }) => input && !commit.receipts.has(clientId))
      .map(({ command, input }) => command.read(commit.records, input)),
  );
  const responses = [];
  for (const change of parsedChanges) {
    const receipt = commit.receipts.get(change.clientId);
    responses.push(receipt ?? (await executeChange(commit, change)));
  }
  return responses;
}

function parseChange(commit, { command, fields, refusal }) {
  const clientId = parseId(fields.clientId) ?? commit.createId();
  try {
    if (refusal) throw refusal;
    const { after = [], at = commit.now } = parseInput(envelopeSchema, fields);
    if (command.requiresClientId && !fields.clientId) {
      throw new Refusal("invalid_input", "clientId is missing");
    }
    const input = parseInput(command.input, fields);
    if (command.op === "create") input.id ??= deriveId(clientId, "record");
    const clampedAt = at < commit.now ? at : commit.now;
    return { command, clientId, after, at: clampedAt, input };
  } catch (error) {
    return { command, clientId, parseError: error };
  }
}

async function executeChange(commit, change) {
  let response;
  try {
    response = { status: 200, body: await applyChange(commit, change) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    response = error.toResponse(change.clientId);
  }
  if (isFinalStatus(response.status)) {
    commit.addReceipt(change.clientId, response);
  }
  return response;
}

async function applyChange(commit, change) {
  if (change.parseError) throw change.parseError;
  const { command, clientId, at } = change;
  const input = resolveDependencies(commit.receipts, change);
  await command.read(commit.records, input);
  return { clientId, ...commit.applyCommand(command, { input, clientId, at }) };
}

/** Returns the input with `baseVersion` taken from the receipts in `after`. */
function resolveDependencies(receipts, { command, input, after }) {
  const dependencies = after.map((clientId) => receipts.get(clientId));
  if (dependencies.some((receipt) => receipt?.status !== 200)) {
    throw new Refusal("failed_dependency", "Waiting for an earlier change", {
      status: FAILED_DEPENDENCY_STATUS,
    });
  }
  if (!("baseVersion" in command.input.shape)) return input;
  const versions = dependencies
    .flatMap((receipt) => receipt.body.records[command.entity] ?? [])
    .filter((record) => record.id === input.id)
    .map((record) => record.version);
  if (versions.length === 0) return input;
  return { ...input, baseVersion: Math.max(...versions) };
}
