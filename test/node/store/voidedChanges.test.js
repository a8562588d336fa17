import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import {
  payInvoice,
  reversePayment,
} from "@drumside/domain/invoicing/payments.js";
import { createWorkspaceStore } from "../../../store/workspaceStore.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { openMemoryDevice } from "../sync/support/memoryDevice.js";

/** An offline device with a queued payment of an invoice that a teammate has paid. */
async function queueRepeatedPayment(context) {
  const roastery = await setUpInvoicing(createMemoryRoastery());
  const invoice = await roastery.addInvoice();
  const device = await openMemoryDevice(context, roastery);
  createWorkspaceStore({ engine: device.engine });
  await device.setOnline(false);
  await roastery.addPayment(invoice, "100");
  const fields = { invoiceId: invoice.id, amount: "10", seenPaidTotal: "0" };
  const { payload } = await device.submit(payInvoice, fields);
  return { device, paymentId: payload.id };
}

async function listErrorCodesAfterSync(device) {
  await device.setOnline(true);
  await setImmediate();
  return device.listErrorCodes();
}

test("a refused payment that its author has voided leaves the queue", async (context) => {
  const { device, paymentId } = await queueRepeatedPayment(context);
  await device.submit(reversePayment, { id: paymentId });
  assert.deepEqual(await listErrorCodesAfterSync(device), []);
});

test("a refused payment that is not voided waits for its author", async (context) => {
  const { device } = await queueRepeatedPayment(context);
  assert.deepEqual(await listErrorCodesAfterSync(device), ["payment_repeated"]);
});
