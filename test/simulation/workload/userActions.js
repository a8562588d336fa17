import { setTimeout as sleep } from "node:timers/promises";
import { getCommand } from "@drumside/domain/changes/commands.js";
import { collectEdits } from "@drumside/domain/orders/collectEdits.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { mergeOrder } from "@drumside/domain/orders/mergeOrder.js";
import { listClientIds } from "../../../sync/dependencies.js";
import { isExpectedError } from "../../../utils/isExpectedError.js";
import { findLatestSeenTime } from "../checks/changeTimes.js";
import { generateChange, pickCommand } from "./generateChange.js";

const EDITING_TIME_MS = 20;

const getTables = ({ app }) => app.store.getState().tables;

async function saveChange(device, command = pickCommand(device.random)) {
  const { app, random, simulation } = device;
  const { base, ...fields } = generateChange(
    command,
    getTables(device),
    random,
  );
  // A teammate's change can arrive while the editor is open.
  if (base && random.drawBoolean(0.25)) await sleep(EDITING_TIME_MS);
  const seenTime = findLatestSeenTime(app.engine.getRecords(), command, fields);
  const change = await app.engine.submitChange(command, fields, { base });
  if (change.queuedAt <= seenTime) {
    simulation.violations.mistimed.push(
      `${command.name} is timed ${change.queuedAt}, after seeing ${seenTime}`,
    );
  }
  simulation.ledger.recordSave(change);
  device.savedCount += 1;
  return change;
}

async function swipeAndWithdraw(device) {
  const { clientId } = await saveChange(device, getCommand("advanceOrder"));
  if (await device.app.engine.withdrawChange(clientId)) {
    device.simulation.ledger.recordRemoval(clientId);
  }
}

function mergeEdits({ app: { engine }, random }, failed, order) {
  const dependants = engine.listDependants([failed]);
  const { versions, absorbedIds } = collectEdits(order, failed, dependants);
  const choices = Object.fromEntries(
    mergeOrder(versions).clashes.map(({ key }) => [
      key,
      random.pickItem(["mine", "theirs"]),
    ]),
  );
  const { merged } = mergeOrder(versions, choices);
  return engine.replaceChange(
    failed.clientId,
    updateOrder,
    { id: order.id, ...merged },
    { base: order, absorbedIds },
  );
}

function retryOrReapplyChange(device, failed) {
  const { engine } = device.app;
  const order = engine.getRecords().get("orders", failed.payload.id);
  if (!order || failed.errorCode !== "version_conflict") {
    return engine.resendChange(failed.clientId);
  }
  return failed.op === "update"
    ? mergeEdits(device, failed, order)
    : engine.resendChange(failed.clientId, { baseVersion: order.version });
}

function editChange(device, failed) {
  const fields = generateChange(
    getCommand(failed.command),
    getTables(device),
    device.random,
  );
  return device.app.engine.resendChange(failed.clientId, {
    ...fields,
    id: failed.payload.id,
  });
}

async function discardChange({ app: { engine }, simulation }, failed) {
  const namedChanges = [failed, ...engine.listDependants([failed])];
  try {
    await engine.discardChange(failed.clientId);
  } finally {
    // A kill can interrupt the removal.
    const openIds = engine.listOpenChanges().flatMap(listClientIds);
    for (const { clientId } of namedChanges) {
      if (!openIds.includes(clientId)) {
        simulation.ledger.recordRemoval(clientId);
      }
    }
  }
}

async function resolveFailedChange(device) {
  const { app, random } = device;
  const failed = random.pickItem(
    app.engine.listOpenChanges().filter(({ state }) => state === "failed"),
  );
  const resolve = random.pickItem([
    retryOrReapplyChange,
    editChange,
    discardChange,
  ]);
  if (failed) await resolve(device, failed);
}

async function loadHistory({ app: { api, engine }, random }) {
  const customer = random.pickItem(engine.getRecords().list("customers"));
  const page = await api.fetchHistoryPage({
    kind: "orders",
    parentId: customer.id,
  });
  await engine.cacheRecords(page.records);
}

const WEIGHTED_ACTIONS = [
  ...Array(78).fill(saveChange),
  ...Array(18).fill(resolveFailedChange),
  ...Array(3).fill(swipeAndWithdraw),
  loadHistory,
];

/** Does one thing that a user can do. Errors that the app would show are ignored. */
export async function runUserAction(device) {
  try {
    await device.random.pickItem(WEIGHTED_ACTIONS)(device);
  } catch (error) {
    // A kill can close the app in the middle of an action.
    if (!isExpectedError(error) && !device.storage.isKilled) throw error;
  }
}
