import assert from "node:assert/strict";
import { test } from "node:test";
import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { mergeCustomer } from "@drumside/domain/customers/mergeCustomer.js";
import {
  removeCustomerPrice,
  setCustomerPrice,
} from "@drumside/domain/customers/priceCommands.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const EARLIER = "2026-01-15T09:00:00Z";
const LATER = "2026-01-15T10:00:00Z";

const server = await getSharedServer();

async function createDuplicates() {
  const roastery = await createTestRoastery(server);
  const kept = await roastery.addCustomer({ code: "KEPT", phone: "111" });
  const duplicate = await roastery.addCustomer({
    name: "Deli",
    code: "OLD",
    phone: "222",
    address: "Quay 1",
  });
  const { id: productId } = await roastery.addProduct();
  return {
    roastery,
    kept,
    duplicate,
    productId,
    mergeInto: (target = kept, { id } = duplicate) =>
      roastery.runCommand(mergeCustomer, { id, keptCustomerId: target.id }),
    setPrice: ({ id: customerId }, unitPrice, at) =>
      roastery.runCommand(setCustomerPrice, {
        customerId,
        productId,
        unitPrice,
        at,
      }),
    logCall: ({ id: customerId }) =>
      roastery.saveRecord(logInteraction, {
        customerId,
        type: "call",
        note: "Decaf",
        occurredAt: EARLIER,
      }),
    listPrices: async () =>
      (await roastery.listRecords("customerPrices")).map(
        ({ customerId, unitPrice }) => [customerId, unitPrice],
      ),
  };
}

test("a merge changes only the customer and the version of an order", async () => {
  const { roastery, kept, duplicate, mergeInto } = await createDuplicates();
  const order = await roastery.addConfirmedOrder({
    customerId: duplicate.id,
    fulfillment: "delivered",
    at: EARLIER,
  });

  await mergeInto();

  const moved = await roastery.getRecord("orders", order.id);
  assert.deepEqual(moved, {
    ...order,
    customerId: kept.id,
    version: order.version + 1,
    seq: moved.seq,
  });
});

test("a merge moves interactions and prices", async () => {
  const {
    roastery,
    kept,
    duplicate,
    mergeInto,
    setPrice,
    logCall,
    listPrices,
  } = await createDuplicates();
  const { id } = await logCall(duplicate);
  await setPrice(duplicate, "9");

  await mergeInto();

  assert.equal(
    (await roastery.getRecord("interactions", id)).customerId,
    kept.id,
  );
  assert.deepEqual(await listPrices(), [[kept.id, "9.00"]]);
});

test("where both have a price, the kept customer's stays", async () => {
  const { kept, duplicate, mergeInto, setPrice, listPrices } =
    await createDuplicates();
  await setPrice(kept, "8");
  await setPrice(duplicate, "9");

  await mergeInto();

  assert.deepEqual(await listPrices(), [[kept.id, "8.00"]]);
});

test("the kept customer takes only the contact details that it lacks", async () => {
  const { roastery, kept, mergeInto } = await createDuplicates();

  await mergeInto();

  const { phone, address } = await roastery.getRecord("customers", kept.id);
  assert.deepEqual([phone, address], ["111", "Quay 1"]);
});

test("an old label opens the customer that is kept after two merges", async () => {
  const { roastery, kept, mergeInto } = await createDuplicates();
  const last = await roastery.addCustomer();
  await mergeInto();
  await mergeInto(last, kept);

  const { body } = await (
    await roastery.createClient()
  ).get("/lookup?code=rc:cust:old");

  assert.equal(body.id, last.id);
});

test("merging again, in either direction, changes nothing", async () => {
  const { roastery, kept, duplicate, mergeInto } = await createDuplicates();
  await mergeInto();
  const expected = await roastery.listRecords("customers");

  await mergeInto();
  await mergeInto(duplicate, kept);

  assert.deepEqual(await roastery.listRecords("customers"), expected);
});

test("a merge into a customer that was merged meanwhile reaches the kept one", async () => {
  const { roastery, kept, duplicate, mergeInto } = await createDuplicates();
  const third = await roastery.addCustomer();
  await mergeInto();

  await mergeInto(duplicate, third);

  assert.equal(
    (await roastery.getRecord("customers", third.id)).mergedIntoId,
    kept.id,
  );
});

test("a merged customer is not merged into a third one unasked", async () => {
  const { roastery, mergeInto } = await createDuplicates();
  await mergeInto();

  await assert.rejects(
    mergeInto(await roastery.addCustomer()),
    /Deli has been merged into Harbour Deli/,
  );
});

test("a merged customer cannot be restored from the archive", async () => {
  const { roastery, duplicate, mergeInto } = await createDuplicates();
  await mergeInto();

  const { isArchived } = await roastery.saveRecord(updateCustomer, {
    id: duplicate.id,
    isArchived: false,
  });

  assert.equal(isArchived, true);
});

test("a late interaction goes to the kept customer", async () => {
  const { kept, duplicate, mergeInto, logCall } = await createDuplicates();
  await mergeInto();

  assert.equal((await logCall(duplicate)).customerId, kept.id);
});

test("a late price goes to the kept customer", async () => {
  const { kept, duplicate, mergeInto, setPrice, listPrices } =
    await createDuplicates();
  await mergeInto();

  await setPrice(duplicate, "9", EARLIER);

  assert.deepEqual(await listPrices(), [[kept.id, "9.00"]]);
});

test("a late price does not replace a moved one that was set after it", async () => {
  const { kept, duplicate, mergeInto, setPrice, listPrices } =
    await createDuplicates();
  await setPrice(duplicate, "9.50", LATER);
  await mergeInto();

  await setPrice(duplicate, "8", EARLIER);

  assert.deepEqual(await listPrices(), [[kept.id, "9.50"]]);
});

test("a late removal removes the moved price", async () => {
  const { roastery, duplicate, productId, mergeInto, setPrice, listPrices } =
    await createDuplicates();
  await setPrice(duplicate, "9", EARLIER);
  await mergeInto();

  await roastery.runCommand(removeCustomerPrice, {
    customerId: duplicate.id,
    productId,
    at: LATER,
  });

  assert.deepEqual(await listPrices(), []);
});

test("a late edit reaches the contact details that the kept customer took", async () => {
  const { roastery, kept, duplicate, mergeInto } = await createDuplicates();
  await mergeInto();

  await roastery.runCommand(updateCustomer, {
    id: duplicate.id,
    phone: "333",
    address: "Quay 2",
  });

  const { phone, address } = await roastery.getRecord("customers", kept.id);
  assert.deepEqual([phone, address], ["111", "Quay 2"]);
});

test("a draft that was confirmed offline before the merge is confirmed", async () => {
  const { roastery, duplicate, mergeInto } = await createDuplicates();
  const { id, version } = await roastery.addDraft({ customerId: duplicate.id });
  await mergeInto();

  const { status } = await roastery.saveRecord(confirmOrder, {
    id,
    baseVersion: version,
  });

  assert.equal(status, "confirmed");
});

test("a late order goes to the kept customer", async () => {
  const { roastery, kept, duplicate, mergeInto } = await createDuplicates();
  await mergeInto();

  const { customerId } = await roastery.addDraft({ customerId: duplicate.id });

  assert.equal(customerId, kept.id);
});

test("a late edit of a moved draft applies, and leaves it with the kept customer", async () => {
  const { roastery, kept, duplicate, mergeInto } = await createDuplicates();
  const { id, version } = await roastery.addDraft({ customerId: duplicate.id });
  await mergeInto();

  const { customerId, note } = await roastery.saveRecord(updateOrder, {
    id,
    baseVersion: version,
    customerId: duplicate.id,
    note: "Back door",
  });

  assert.deepEqual([customerId, note], [kept.id, "Back door"]);
});
