import assert from "node:assert/strict";
import { test } from "node:test";
import { failDelivery } from "@drumside/domain/delivery/commands.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import { findShelfDifference } from "../../simulation/checks/findShelfDifference.js";
import {
  pickDocumentContent,
  setUpInvoicing,
} from "../../support/invoicing.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const openRoastery = () => setUpInvoicing(createMemoryRoastery());

const creditUnits = (roastery, invoice, qty, fields) =>
  roastery.addCreditNote(invoice, {
    lines: [{ lineId: invoice.lines[0].id, qty }],
    ...fields,
  });

/** Five 1 kg bags that took all 3 kg of one batch and 2 kg of the 10 in another. */
async function invoiceTwoBatches(roastery) {
  const { id: productId } = await roastery.addProduct({ unit: "bag1kg" });
  const batches = [];
  for (const [roastedKg, roastDate] of [
    ["3", "2026-01-01"],
    ["10", "2026-01-02"],
  ]) {
    batches.push(
      await roastery.saveRecord(createOpeningBatch, {
        productId,
        roastedKg,
        roastDate,
      }),
    );
  }
  return {
    invoice: await roastery.addInvoice({ lines: [{ productId, qty: 5 }] }),
    listWeights: () =>
      batches.map(
        ({ id }) => roastery.records.get("roastedStock", id).onHandKg,
      ),
  };
}

test("a credit takes its share of the discount and of the tax", async () => {
  const roastery = await openRoastery();
  const invoice = await roastery.addInvoice({
    lines: [{ taxRatePct: 10, qty: 4, discountAmount: "40" }],
  });

  const { number, netTotal, taxTotal } = await creditUnits(
    roastery,
    invoice,
    1,
  );

  assert.deepEqual([number, netTotal, taxTotal], ["CN-0001", "40.00", "4.00"]);
});

test("no more can be credited than is left", async () => {
  const roastery = await openRoastery();
  const invoice = await roastery.addInvoice();
  await creditUnits(roastery, invoice, 1);

  await assert.rejects(creditUnits(roastery, invoice, 2), {
    message: /^Only 1 of/,
  });
});

test("credited coffee stays off the shelf unless the user says so", async () => {
  const roastery = await openRoastery();
  const { invoice, listWeights } = await invoiceTwoBatches(roastery);

  await creditUnits(roastery, invoice, 3);

  assert.deepEqual(listWeights(), ["0.000", "8.000"]);
});

test("returned coffee goes back to the batches that it came from", async () => {
  const roastery = await openRoastery();
  const { invoice, listWeights } = await invoiceTwoBatches(roastery);

  await creditUnits(roastery, invoice, 1, { returnsToShelf: true });
  await creditUnits(roastery, invoice, 2, { returnsToShelf: true });

  assert.deepEqual(listWeights(), ["1.000", "10.000"]);
  assert.equal(findShelfDifference(roastery.records), false);
});

test("a return leaves a batch that gets nothing back as it was", async () => {
  const roastery = await openRoastery();
  const { invoice } = await invoiceTwoBatches(roastery);
  const [emptied] = roastery.records.findBy(
    "roastedStock",
    "onHandKg",
    "0.000",
  );

  await creditUnits(roastery, invoice, 1, { returnsToShelf: true });

  assert.deepEqual(roastery.records.get("roastedStock", emptied.id), emptied);
});

test("a return takes nothing from the shelf for weight that was never traced", async () => {
  const roastery = await openRoastery();
  const { id: productId } = await roastery.addProduct({ unit: "bag1kg" });
  const invoice = await roastery.addInvoice({ lines: [{ productId, qty: 5 }] });
  const batch = await roastery.saveRecord(createOpeningBatch, {
    productId,
    roastedKg: "10",
    roastDate: "2026-01-01",
  });
  const expectedKg = roastery.records.get("roastedStock", batch.id).onHandKg;

  await creditUnits(roastery, invoice, 1, { returnsToShelf: true });

  assert.equal(
    roastery.records.get("roastedStock", batch.id).onHandKg,
    expectedKg,
  );
});

test("an order that is packed to go out again cannot return all of its coffee", async () => {
  const roastery = await openRoastery();
  const { invoice } = await invoiceTwoBatches(roastery);
  const [{ id }] = invoice.orders;
  await roastery.runCommand(failDelivery, { id, reason: "Closed" });
  await creditUnits(roastery, invoice, 1, { returnsToShelf: true });

  await assert.rejects(
    creditUnits(roastery, invoice, 4, { returnsToShelf: true }),
    { code: "order_still_packed" },
  );
});

test("cancelling an order credits what is left of that order alone", async () => {
  const roastery = await openRoastery();
  const first = await roastery.addShippedOrder();
  const second = await roastery.addShippedOrder({
    customerId: first.customerId,
  });
  const invoice = await roastery.invoiceOrders([first, second]);
  await creditUnits(roastery, invoice, 1);

  const { creditNotes, invoices } = await roastery.runCommand(cancelOrder, {
    id: invoice.lines[0].orderId,
  });

  assert.deepEqual(
    [creditNotes[0].grossTotal, invoices[0].balance],
    ["50.00", "100.00"],
  );
});

test("after a restore, a cancellation's credit note returns even if the order is cancelled", async () => {
  const roastery = await openRoastery();
  const { orders } = await roastery.addInvoice();
  const restored = roastery.createCopy();
  const fields = { id: orders[0].id, fromStatus: "confirmed" };
  const { creditNotes } = await roastery.runCommand(cancelOrder, fields);
  restored.records.put("numberings", {
    ...restored.records.get("numberings", roastery.id),
    restoredAt: new Date().toISOString(),
    isLocked: true,
  });

  await restored.runCommand(cancelOrder, { ...fields, issued: null });
  await restored.runCommand(cancelOrder, { ...fields, issued: creditNotes[0] });

  assert.deepEqual(
    restored.records.list("creditNotes").map(pickDocumentContent),
    creditNotes.map(pickDocumentContent),
  );
});

test("a credited order is not billed again unless the user says so", async () => {
  const roastery = await openRoastery();
  const invoice = await roastery.addInvoice();
  await roastery.addCreditNote(invoice);

  await assert.rejects(roastery.invoiceOrders(invoice.orders), {
    code: "already_invoiced",
  });
});

test("a wrong invoice can be credited and issued again", async () => {
  const roastery = await openRoastery();
  const invoice = await roastery.addInvoice();
  await roastery.addCreditNote(invoice, { billsAgain: true });

  assert.equal(
    (await roastery.invoiceOrders(invoice.orders)).number,
    "INV-0002",
  );
});

test("an invoice that is credited in part cannot be issued again", async () => {
  const roastery = await openRoastery();
  const invoice = await roastery.addInvoice();

  await assert.rejects(
    creditUnits(roastery, invoice, 1, { billsAgain: true }),
    {
      code: "cannot_bill_again",
    },
  );
});

test("an order whose coffee has all been returned is not packed to go out again", async () => {
  const roastery = await openRoastery();
  const { invoice } = await invoiceTwoBatches(roastery);
  const [{ id }] = invoice.orders;
  await creditUnits(roastery, invoice, 5, { returnsToShelf: true });

  await assert.rejects(
    roastery.runCommand(failDelivery, { id, reason: "Closed" }),
    { code: "order_emptied" },
  );
});
