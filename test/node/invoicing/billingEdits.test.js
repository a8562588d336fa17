import assert from "node:assert/strict";
import { test } from "node:test";
import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { EMPTY_BILLING } from "@drumside/domain/invoicing/billingFields.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { SELLER_BILLING } from "../../support/invoicing.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const EARLIER_EDIT = {
  at: "2026-01-06T08:00:00.000Z",
  billing: { city: "Austin", taxId: "12-345" },
};
const LATER_EDIT = {
  at: "2026-01-06T09:00:00.000Z",
  billing: { city: "Dallas", postcode: "75201" },
};

async function editCustomer(edits) {
  const { addCustomer, runCommand, records } = createMemoryRoastery();
  const { id } = await addCustomer();
  for (const edit of edits) await runCommand(updateCustomer, { id, ...edit });
  return records.get("customers", id);
}

test("each billing detail takes its later edit, whichever syncs first", async () => {
  const expected = {
    ...EMPTY_BILLING,
    city: "Dallas",
    postcode: "75201",
    taxId: "12-345",
  };
  for (const edits of [
    [EARLIER_EDIT, LATER_EDIT],
    [LATER_EDIT, EARLIER_EDIT],
  ]) {
    assert.deepEqual((await editCustomer(edits)).billing, expected);
  }
});

test("null clears every billing detail", async () => {
  const { billing } = await editCustomer([EARLIER_EDIT, { billing: null }]);
  assert.equal(billing, null);
});

test("an edit of one of the roastery's details keeps the others", async () => {
  const { id, saveRecord } = createMemoryRoastery();
  await saveRecord(updateRoastery, { id, billing: SELLER_BILLING });
  const { billing } = await saveRecord(updateRoastery, {
    id,
    billing: { city: "Bonn" },
  });
  assert.deepEqual(billing, { ...SELLER_BILLING, city: "Bonn" });
});

test("a roastery's details need a country", async () => {
  const { id, saveRecord } = createMemoryRoastery();
  await assert.rejects(
    saveRecord(updateRoastery, { id, billing: { legalName: "Beans" } }),
    /Choose a country/,
  );
});
