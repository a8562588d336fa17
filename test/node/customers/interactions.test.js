import assert from "node:assert/strict";
import { test } from "node:test";
import {
  removeInteraction,
  updateInteraction,
} from "@drumside/domain/customers/correctInteraction.js";
import {
  compareInteractions,
  getOccurredAt,
} from "@drumside/domain/customers/interactionTime.js";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import {
  DAY_MS,
  getZonedDate,
  shiftDate,
} from "@drumside/domain/values/dates.js";
import fc from "fast-check";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const NOW = "2026-11-03T01:00:00.000Z";

async function logCall(fields, roastery = createMemoryRoastery()) {
  const customer = await roastery.addCustomer();
  return roastery.saveRecord(logInteraction, {
    customerId: customer.id,
    type: "call",
    note: "Wants decaf",
    occurredAt: NOW,
    ...fields,
  });
}

test("a note of 2,000 characters is saved whole", async () => {
  const note = "é".repeat(2000);
  assert.equal((await logCall({ note })).note, note);
});

test("a note of 2,001 characters is refused", () =>
  assert.rejects(logCall({ note: "é".repeat(2001) }), {
    message: "Note can have up to 2,000 characters",
  }));

test("an unknown interaction type is refused", () =>
  assert.rejects(logCall({ type: "fax" }), { message: "Choose a type" }));

test("a picked date reads back as the same day in every time zone", () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  const dates = fc
    .integer({ min: -730, max: 1 })
    .map((dayCount) => shiftDate("2026-11-03", dayCount));
  fc.assert(
    fc.property(timeZones, dates, (timeZone, date) => {
      const occurredAt = getOccurredAt(date, {
        now: NOW,
        roastery: { timeZone },
      });
      assert.equal(getZonedDate(occurredAt, { timeZone }), date);
    }),
    { seed: 10, numRuns: 300 },
  );
});

test("today, picked at 22:00 in UTC−3, is saved as the current time", () => {
  const clock = { now: NOW, roastery: { timeZone: "America/Sao_Paulo" } };
  assert.equal(getOccurredAt("2026-11-02", clock), NOW);
});

test("a cleared date is refused beside its field", () => {
  assert.throws(
    () => getOccurredAt(null, { now: NOW, roastery: { timeZone: "UTC" } }),
    {
      details: { fields: { date: "Date must be a real date" } },
    },
  );
});

test("of two backdated entries on one day, the one logged last comes first", () => {
  const first = { occurredAt: NOW, createdAt: "2026-11-05T09:00:00.000Z" };
  const last = { occurredAt: NOW, createdAt: "2026-11-05T09:01:00.000Z" };
  assert.deepEqual([first, last].sort(compareInteractions), [last, first]);
});

const EARLIER = "2026-11-04T09:00:00.000Z";
const LATER = "2026-11-04T10:00:00.000Z";

async function createLoggedCall() {
  const roastery = createMemoryRoastery();
  const { id } = await logCall({}, roastery);
  return {
    correctCall: (fields) =>
      roastery.runCommand(updateInteraction, { id, ...fields }),
    removeCall: (fields) =>
      roastery.runCommand(removeInteraction, { id, ...fields }),
    getCall: () => roastery.records.get("interactions", id),
  };
}

test("an interaction dated in the future is refused", () =>
  assert.rejects(logCall({ occurredAt: "2999-01-01T12:00:00Z" }), {
    message: "Date cannot be in the future",
  }));

test("a device that is a day ahead of the roastery can log its today", async () => {
  const occurredAt = new Date(Date.now() + DAY_MS).toISOString();
  assert.equal((await logCall({ occurredAt })).occurredAt, occurredAt);
});

test("a correction cannot move an interaction into the future", async () => {
  const { correctCall } = await createLoggedCall();
  await assert.rejects(
    correctCall({ occurredAt: "2999-01-01T12:00:00Z" }),
    /future/,
  );
});

test("of two corrections, the later wins each field that both change", async () => {
  const { correctCall, getCall } = await createLoggedCall();
  await correctCall({ note: "Later", at: LATER });
  await correctCall({ note: "Earlier", type: "visit", at: EARLIER });
  assert.deepEqual([getCall().note, getCall().type], ["Later", "visit"]);
});

test("two people can remove the same interaction", async () => {
  const { removeCall, getCall } = await createLoggedCall();
  await removeCall();
  await removeCall();
  assert.equal(getCall(), undefined);
});

test("a removal that arrives late leaves a correction that was made after it", async () => {
  const { correctCall, removeCall, getCall } = await createLoggedCall();
  await correctCall({ note: "Later", at: LATER });
  await removeCall({ at: EARLIER });
  assert.equal(getCall().note, "Later");
});
