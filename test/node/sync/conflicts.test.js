import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { getSharedServer } from "../../support/sharedServer.js";
import {
  setUpConflict,
  setUpOfflineDevice,
  withQuantity,
} from "./support/offlineDevice.js";

const server = await getSharedServer();

test("a conflict fails the edit and blocks what builds on it", async (context) => {
  const { listStates } = await setUpConflict(server, context);
  assert.deepEqual(listStates(), ["failed", "queued"]);
});

test("a reapplied edit carries its dependants along", async (context) => {
  const { roastery, draft, device, edit } = await setUpConflict(
    server,
    context,
  );
  await device.engine.resendChange(edit.clientId, { baseVersion: 2 });
  await device.engine.synchronize();
  const { status, total } = await roastery.getRecord("orders", draft.id);
  assert.deepEqual({ status, total }, { status: "confirmed", total: "62.50" });
});

test("discarding a failed change discards its dependants", async (context) => {
  const { device, edit, listStates } = await setUpConflict(server, context);
  await device.engine.discardChange(edit.clientId);
  await device.restart();
  assert.deepEqual(listStates(), []);
});

test("a conflict brings the teammate's version to a device without a socket", async (context) => {
  const { draft, device, editDraft, editDraftAsTeammate } =
    await setUpOfflineDevice(server, context);
  await device.setOnline(true);
  await editDraftAsTeammate(9);

  await editDraft(5);
  await device.waitUntilIdle();

  assert.equal(device.getRecord("orders", draft.id).lines[0].qty, 9);
});

test("a failed change is still failed after an offline restart", async (context) => {
  const { device, listStates } = await setUpConflict(server, context);
  await device.setOnline(false);
  await device.restart();
  assert.deepEqual(listStates(), ["failed", "queued"]);
});

test("a new edit does not wait for a blocked change that shows no effect", async (context) => {
  const { device, editDraft, getServerQuantity } = await setUpConflict(
    server,
    context,
  );
  await editDraft(7);
  await device.engine.synchronize();
  assert.equal(await getServerQuantity(), 7);
});

test("a failed change can be edited to name a customer that was created after it", async (context) => {
  const { roastery, draft, device, edit } = await setUpConflict(
    server,
    context,
  );
  await device.setOnline(false);
  const { payload } = await device.engine.submitChange(createCustomer, {
    name: "Dock Café",
    code: "DOCK",
  });
  await device.engine.resendChange(edit.clientId, {
    baseVersion: 2,
    customerId: payload.id,
  });

  await device.restart();
  await device.setOnline(true);

  assert.equal(
    (await roastery.getRecord("orders", draft.id)).customerId,
    payload.id,
  );
});

test("an edit reapplied over a pending edit does not overwrite an unseen version", async (context) => {
  const { device, edit, editDraft, editDraftAsTeammate, getServerQuantity } =
    await setUpConflict(server, context);
  await device.setOnline(false);
  await editDraft(7);
  await device.engine.resendChange(edit.clientId, { baseVersion: 3 });
  await editDraftAsTeammate(11, 2);

  await device.setOnline(true);

  assert.equal(await getServerQuantity(), 11);
});

test("an editor opened on a change that is then discarded does not overwrite the teammate", async (context) => {
  const { draft, device, editDraft, editDraftAsTeammate } =
    await setUpOfflineDevice(server, context);
  const { clientId } = await editDraft(5);
  const base = device.getRecord("orders", draft.id);
  await editDraftAsTeammate(9);
  await device.setOnline(true);
  await device.engine.discardChange(clientId);

  const fields = { id: draft.id, ...withQuantity(draft, 6) };
  const change = await device.engine.submitChange(updateOrder, fields, {
    base,
  });

  assert.equal(change.errorCode, "version_conflict");
});
