import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { creditInvoice } from "@drumside/domain/invoicing/creditInvoice.js";
import { issueInvoice } from "@drumside/domain/invoicing/issueInvoice.js";
import {
  INITIAL_NUMBERING,
  setNextNumbers,
} from "@drumside/domain/invoicing/numbering.js";
import { payInvoice } from "@drumside/domain/invoicing/payments.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { createSession } from "../../../server/auth/sessions.js";
import { createTestClient } from "../../support/httpClient.js";
import {
  pickDocumentContent,
  setUpInvoicing,
} from "../../support/invoicing.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { startRestorableServer } from "../../support/restorableServer.js";
import { openTestDevice } from "../../support/testDevice.js";
import { waitUntil } from "../../support/waitUntil.js";

async function submitAndSync({ engine }, command, fields) {
  const { payload } = await engine.submitChange(command, fields);
  await engine.synchronize();
  return payload.id;
}

const listContents = (device, kind) =>
  device.engine
    .getRecords()
    .list(kind)
    .map(pickDocumentContent)
    .sort((left, right) => left.number.localeCompare(right.number));

// The tests are the steps of one restore, because each takes seconds to prepare.
describe("after a restore that lost invoices", () => {
  const cleanups = [];
  const orders = [];
  const expected = {};
  let restorable, client, phone, tablet, teammate;

  after(async () => {
    await Promise.all([phone.close(), tablet.close()]);
    for (const cleanUp of cleanups) await cleanUp();
  });

  const signInAgain = (device, user) =>
    openTestDevice(restorable.getServer(), user, { storage: device.storage });

  const getNumbers = async () => (await client.get("/invoice-numbers")).body;

  const invoiceOrder = ({ id }) => client.post("/invoices", { orderIds: [id] });

  before(async () => {
    restorable = await startRestorableServer({
      after: (task) => cleanups.push(task),
    });
    const roastery = await setUpInvoicing(restorable.roastery);
    for (let index = 0; index < 5; index++) {
      orders.push(
        await roastery.addShippedOrder({ lines: [{ taxRatePct: 7 }] }),
      );
    }
    teammate = await roastery.addUser("sales");
    phone = await openTestDevice(restorable.getServer(), roastery.admin);
    tablet = await openTestDevice(restorable.getServer(), teammate);
    const issueFrom = (device, { id }) =>
      submitAndSync(device, issueInvoice, { orderIds: [id] });
    await restorable.createBackup();

    await submitAndSync(phone, setNextNumbers, {
      invoiceNumber: "RE-101",
      creditNoteNumber: "GS-1",
    });
    // No device holds this edit, so the restored product has its old rate.
    await roastery.runCommand(updateProduct, {
      id: orders[0].lines[0].productId,
      taxRatePct: 19,
    });
    const invoiceId = await issueFrom(phone, orders[0]);
    const teammateInvoiceId = await issueFrom(tablet, orders[1]);
    await issueFrom(phone, orders[2]);
    await submitAndSync(phone, payInvoice, { invoiceId, amount: "19" });
    await submitAndSync(phone, cancelOrder, { id: orders[2].id });
    await submitAndSync(phone, creditInvoice, { invoiceId: teammateInvoiceId });
    expected.invoices = listContents(phone, "invoices");
    expected.creditNotes = listContents(phone, "creditNotes");
    await Promise.all([phone.close(), tablet.close()]);

    await restorable.restoreBackup();
    const { url, database } = restorable.getServer();
    client = createTestClient(
      url,
      (await createSession(database.db, roastery.admin)).token,
    );
  });

  test("nothing new is issued", async () => {
    assert.equal((await invoiceOrder(orders[3])).body.code, "numbering_locked");
  });

  test("numbers that a device sets again do not count as a confirmation", async () => {
    phone = await signInAgain(phone, restorable.roastery.admin);

    assert.equal((await getNumbers()).isLocked, true);
  });

  test("a number that has not come back is named", async () => {
    const { invoiceNumber, missingNumbers } = await getNumbers();

    assert.deepEqual([invoiceNumber, missingNumbers], ["RE-104", ["RE-102"]]);
  });

  test("an admin cannot confirm a number that has come back", async () => {
    const { body } = await client.post("/invoice-numbers", {
      ...(await getNumbers()),
      invoiceNumber: "RE-103",
    });

    assert.equal(body.code, "number_out_of_sequence");
  });

  test("issuing continues at the number that an admin confirms", async () => {
    await client.post("/invoice-numbers", {
      ...(await getNumbers()),
      creditNoteNumber: "GS-3",
    });

    const { body } = await invoiceOrder(orders[3]);

    assert.equal(body.records.invoices[0].number, "RE-104");
  });

  test("every document comes back as it was, whichever device is last", async () => {
    tablet = await signInAgain(tablet, teammate);
    await waitUntil(() => listContents(tablet, "creditNotes").length === 2);

    assert.deepEqual(
      listContents(tablet, "invoices").slice(0, 3),
      expected.invoices,
    );
    assert.deepEqual(listContents(tablet, "creditNotes"), expected.creditNotes);
    assert.deepEqual((await getNumbers()).missingNumbers, []);
  });

  test("a number in use is not given to a document that comes back", async () => {
    const [issued] = expected.invoices;

    const { body } = await client.post("/invoices", {
      orderIds: [orders[0].id],
      issued,
    });

    assert.equal(body.code, "number_in_use");
  });
});

for (const [direction, invoiceNumber] of [
  ["back", "INV-0001"],
  ["ahead", "INV-0021"],
]) {
  test(`confirmed numbers cannot jump ${direction}, although the backup had no invoice`, async () => {
    const { id, records, runCommand } = createMemoryRoastery();
    const restoredAt = "2026-01-01T00:00:00.000Z";
    records.put("numberings", {
      ...INITIAL_NUMBERING,
      id,
      restoredAt,
      isLocked: true,
    });
    await runCommand(setNextNumbers, {
      invoiceNumber: "INV-0020",
      creditNoteNumber: "CN-0001",
      restoredAt,
    });

    await assert.rejects(runCommand(setNextNumbers, { invoiceNumber }), {
      code: "number_out_of_sequence",
    });
  });
}
