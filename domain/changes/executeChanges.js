import { getEarlierTime } from "../values/dates.js";
import { FAILED_DEPENDENCY_STATUS, isFinalStatus } from "./protocol.js";
import { Refusal } from "./Refusal.js";

// `changes` are results of parseChange.

/** The clientIds whose receipts `executeChanges` needs in `commit.receipts`. */
export function listReceiptIds(changes) {
  return changes.flatMap(({ clientId, after }) => [clientId, ...after]);
}

/**
 * Lets `source` answer a whole batch with a few queries. Errors are ignored: a
 * change without a receipt repeats its read, and a replay needs none.
 */
export function prefetchRecords(source, changes) {
  const validChanges = changes.filter(({ refusal }) => !refusal);
  const batchInputs = validChanges.map(({ input }) => input);
  return Promise.allSettled(
    validChanges.map(async ({ command, input, at, now }) =>
      command.read(source, input, {
        batchInputs,
        earliestAt: getEarlierTime(at ?? now, now),
      }),
    ),
  );
}

/** Runs `changes` in order on a Commit. Returns a `{status, body}` for each. */
export async function executeChanges(commit, changes) {
  const responses = [];
  for (const change of changes) {
    const receipt = commit.receipts.get(change.clientId);
    responses.push(receipt ?? (await executeChange(commit, change)));
  }
  return responses;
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
  if (change.refusal) throw change.refusal;
  const { command, clientId } = change;
  const input = resolveDependencies(commit.receipts, change);
  const result = await commit.runCommand(command, { ...change, input });
  return { clientId, baseVersion: input.baseVersion, ...result };
}

/** A change that left its record as it was has shown its author no newer version. */
function getKnownVersion({ seq, baseVersion }, record) {
  return record.seq === seq ? record.version : (baseVersion ?? record.version);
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
  const versions = dependencies.flatMap(({ body }) =>
    (body.records[command.entity] ?? [])
      .filter((record) => record.id === input.id)
      .map((record) => getKnownVersion(body, record)),
  );
  if (versions.length === 0) return input;
  return { ...input, baseVersion: Math.max(...versions) };
}
