import { setTimeout as sleep } from "node:timers/promises";
import { getCommand } from "@drumside/domain/changes/commands.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { mergeOrder } from "@drumside/domain/orders/mergeOrder.js";
import { pickOrderChanges } from "@drumside/domain/orders/orderEdits.js";
import { collectFailedEdits } from "../../../screens/orders/OrderConflict/collectFailedEdits.js";
import { isExpectedError } from "../../../utils/isExpectedError.js";
import { discardChange } from "../checks/discards.js";
import { findMergeLoss } from "../checks/findMergeLoss.js";
import { generateChange, pickCommand } from "./generateChange.js";

const EDITING_TIME_MS = 20;

const getTables = ({ app }) => app.store.getState().tables;

const isDraft = ({ status }) => status === "draft";

async function saveChange(
  device,
  command = pickCommand(device.random),
  tables = getTables(device),
) {
  const { app, random, simulation } = device;
  const { base, ...fields } = generateChange(command, tables, random);
  // A teammate's change can arrive while the editor is open.
  if (base && random.drawBoolean(0.25)) await sleep(EDITING_TIME_MS);
  const change = await simulation.timeMonitor.submitChange(
    { engine: app.engine, storage: device.storage },
    command,
    fields,
    { base },
  );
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

/** Saves the oldest draft up to three times. Every device picks the same one. */
async function editSharedDraft(device) {
  const saveCount = device.random.drawInteger(1, 3);
  for (let index = 0; index < saveCount; index++) {
    const tables = getTables(device);
    const list = tables.orders.list.filter(isDraft).slice(-1);
    await saveChange(device, updateOrder, { ...tables, orders: { list } });
  }
}

async function mergeEdits({ app, random, simulation }, failed, order) {
  const { engine } = app;
  const { firstEdit, versions, absorbedIds } = collectFailedEdits(
    engine,
    order,
    failed,
  );
  const choices = Object.fromEntries(
    mergeOrder(versions).clashes.map(({ key }) => [
      key,
      random.pickItem(["mine", "theirs"]),
    ]),
  );
  const { merged } = mergeOrder(versions, choices);
  const loss = versions.base && findMergeLoss(versions, merged);
  if (loss) simulation.violations.lost.push(`In a merge, ${loss}`);
  const successor = await engine.replaceChange(
    firstEdit.clientId,
    updateOrder,
    { id: order.id, ...pickOrderChanges(order, merged) },
    { base: order, absorbedIds },
  );
  if (successor) simulation.ledger.recordMerge(firstEdit.clientId);
}

async function mergeDraftConflict(device) {
  const { engine } = device.app;
  const getOrder = ({ payload }) =>
    engine.getRecords().get("orders", payload.id);
  const failed = engine
    .listOpenChanges()
    .find(
      (change) =>
        change.command === updateOrder.name &&
        change.errorCode === "version_conflict" &&
        getOrder(change)?.status === "draft",
    );
  if (failed) await mergeEdits(device, failed, getOrder(failed));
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
  ...Array(62).fill(saveChange),
  ...Array(7).fill(editSharedDraft),
  ...Array(15).fill(mergeDraftConflict),
  ...Array(12).fill(resolveFailedChange),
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
