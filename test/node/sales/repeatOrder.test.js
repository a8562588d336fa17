import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildRepeatFields,
  findLastConfirmedOrder,
} from "@drumside/domain/orders/repeatOrder.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { getMarchDate, getMarchTime } from "../../support/roastingScenario.js";

async function getRepeatDueDate(dueDate) {
  const { records, addConfirmedOrder } = createMemoryRoastery();
  const order = await addConfirmedOrder({ dueDate, at: getMarchTime(3) });
  return buildRepeatFields(records, order, {
    today: getMarchDate(10),
    roastery: { timeZone: "UTC" },
  }).dueDate;
}

test("the last order is never a draft or a cancelled one", async () => {
  const roastery = createMemoryRoastery();
  const { id, customerId } = await roastery.addConfirmedOrder({
    at: getMarchTime(3),
  });
  await roastery.addConfirmedOrder({ customerId, at: getMarchTime(1) });
  await roastery.addDraft({ customerId });
  const cancelled = await roastery.addConfirmedOrder({ customerId });
  await roastery.runCommand(cancelOrder, { id: cancelled.id });
  assert.equal(findLastConfirmedOrder(roastery.records, customerId).id, id);
});

test("a repeat is due after the last order's lead time", async () => {
  assert.equal(await getRepeatDueDate(getMarchDate(6)), getMarchDate(13));
});

test("a repeat without a known lead time is due tomorrow", async () => {
  assert.equal(await getRepeatDueDate(null), getMarchDate(11));
});
