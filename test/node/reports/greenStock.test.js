import assert from "node:assert/strict";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { correctOpeningStock } from "@drumside/domain/inventory/correctOpeningStock.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { convertPriceToKg } from "@drumside/domain/values/pricePerWeight.js";
import { convertToKg } from "@drumside/domain/values/weight.js";
import {
  APRIL,
  createReportRoastery,
  FEBRUARY,
  MARCH,
} from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

/** The lot's [opening, received, roasted, other, closing], or undefined without a row. */
async function fetchBalance(roastery, period, lot = roastery.lot) {
  const { rows } = await roastery.fetchReport("green-stock", period);
  const row = rows.find(({ lotId }) => lotId === lot.id);
  return (
    row &&
    [
      row.openingKg,
      row.receivedKg,
      row.roastedKg,
      row.otherKg,
      row.closingKg,
    ].map(Number)
  );
}

const adjustLot = (roastery, deltaKg, reason, at, lot = roastery.lot) =>
  roastery.runCommand(adjustStock, { lotId: lot.id, deltaKg, reason, at });

const countLot = (roastery, countedKg, at) =>
  roastery.runCommand(countStock, { lotId: roastery.lot.id, countedKg, at });

test("March closes at summer midnight with the stock that April opens with", async () => {
  const roastery = await createReportRoastery(server);
  await adjustLot(roastery, "-1", "loss", "2025-02-28T23:59:59+01:00");
  await adjustLot(roastery, "60", "receipt", "2025-03-01T00:00:00+01:00");
  await roastery.recordRoast("12", "10", "2025-03-30T03:00:00+02:00");
  await adjustLot(roastery, "-0.3", "sample", "2025-03-31T23:59:59+02:00");
  await adjustLot(roastery, "-5", "roast", "2025-04-01T00:00:00+02:00");
  assert.deepEqual(
    await fetchBalance(roastery, MARCH),
    [99, 60, -12, -0.3, 146.7],
  );
  assert.deepEqual(
    await fetchBalance(roastery, APRIL),
    [146.7, 0, -5, 0, 141.7],
  );
});

test("a lot's initial stock is received on its arrival date", async () => {
  const roastery = await createReportRoastery(server);
  const lot = await roastery.addLot({ arrivedAt: "2025-03-31" });
  assert.equal(await fetchBalance(roastery, FEBRUARY, lot), undefined);
  assert.deepEqual(await fetchBalance(roastery, MARCH, lot), [0, 60, 0, 0, 60]);
  assert.deepEqual(await fetchBalance(roastery, APRIL, lot), [60, 0, 0, 0, 60]);
});

test("a lot that is used before its arrival date is received with that use", async () => {
  const roastery = await createReportRoastery(server);
  const lot = await roastery.addLot({ arrivedAt: "2025-04-10" });
  await adjustLot(roastery, "-10", "roast", "2025-03-28T10:00:00Z", lot);
  assert.deepEqual(
    await fetchBalance(roastery, MARCH, lot),
    [0, 60, -10, 0, 50],
  );
  assert.deepEqual(await fetchBalance(roastery, APRIL, lot), [50, 0, 0, 0, 50]);
});

test("a lot that was empty for the whole period has no row", async () => {
  const roastery = await createReportRoastery(server);
  await adjustLot(roastery, "-100", "loss", "2025-02-10T10:00:00Z");
  await adjustLot(roastery, "30", "receipt", "2025-04-10T10:00:00Z");
  assert.equal(await fetchBalance(roastery, MARCH), undefined);
});

test("a month-end count that syncs after April's use closes March", async () => {
  const roastery = await createReportRoastery(server);
  await adjustLot(roastery, "-5", "sample", "2025-04-01T09:30:00+02:00");
  await countLot(roastery, "90", "2025-03-31T18:00:00+02:00");
  assert.deepEqual(await fetchBalance(roastery, MARCH), [100, 0, 0, -10, 90]);
  assert.deepEqual(await fetchBalance(roastery, APRIL), [90, 0, 0, -5, 85]);
});

test("a roast that syncs after a later count moves weight from other to roasted", async () => {
  const roastery = await createReportRoastery(server);
  await countLot(roastery, "87", "2025-03-31T18:00:00+02:00");
  await roastery.recordRoast("12", "10", "2025-03-31T09:00:00+02:00");
  assert.deepEqual(await fetchBalance(roastery, MARCH), [100, 0, -12, -1, 87]);
});

test("green follows a roast whose date, lot and weight are corrected", async () => {
  const roastery = await createReportRoastery(server);
  const usedLot = await roastery.addLot({ arrivedAt: "2025-01-10" });
  const { id } = await roastery.recordRoast("12", "10", "2025-04-01T08:00:00Z");
  await roastery.runCommand(correctRoast, {
    id,
    inputs: [{ lotId: usedLot.id, kg: "11" }],
    roastedKg: "10",
    roastDate: "2025-03-31",
  });
  assert.deepEqual(
    await fetchBalance(roastery, MARCH, usedLot),
    [60, 0, -11, 0, 49],
  );
  assert.deepEqual(
    await fetchBalance(roastery, APRIL, usedLot),
    [49, 0, 0, 0, 49],
  );
  assert.deepEqual(await fetchBalance(roastery, APRIL), [100, 0, 0, 0, 100]);
});

test("a roast that is redated to before a count leaves the counted closing", async () => {
  const roastery = await createReportRoastery(server);
  await countLot(roastery, "88", "2025-03-31T18:00:00+02:00");
  const { id, inputs } = await roastery.recordRoast(
    "12",
    "10",
    "2025-04-01T08:00:00Z",
  );
  await roastery.runCommand(correctRoast, {
    id,
    inputs,
    roastedKg: "10",
    roastDate: "2025-03-31",
  });
  assert.equal((await fetchBalance(roastery, MARCH)).at(-1), 88);
});

test("only lots with a cost have a value, rounded half up", async () => {
  const roastery = await createReportRoastery(server);
  await roastery.addLot({
    arrivedAt: "2025-03-02",
    onHandKg: "5",
    costPerKg: "3.885",
  });
  await roastery.addLot({ arrivedAt: "2025-03-02" });
  const { rows, totals } = await roastery.fetchReport("green-stock", MARCH);
  assert.deepEqual(
    rows.map((row) => row.closingValue),
    ["750.00", "19.43", null],
  );
  assert.deepEqual(
    [totals.openingValue, totals.closingValue, totals.unvaluedLotCount],
    ["750.00", "769.43", 1],
  );
});

test("1,300 lb at 2.37 per lb are worth 3,081.00", async () => {
  const roastery = await createReportRoastery(server);
  await roastery.addLot({
    arrivedAt: "2025-03-02",
    onHandKg: convertToKg("1300", "lb"),
    costPerKg: convertPriceToKg("2.37", "lb"),
  });
  const { rows } = await roastery.fetchReport("green-stock", MARCH);
  assert.equal(rows[1].closingValue, "3081.00");
});

test("a sum of exact pounds has no trailing zeros", async () => {
  const roastery = await createReportRoastery(server);
  await adjustLot(roastery, "-0.45359237", "loss", "2025-03-10T10:00:00Z");
  await adjustLot(roastery, "-0.54640763", "loss", "2025-03-11T10:00:00Z");
  assert.deepEqual(
    await roastery.fetchRows("green-stock", MARCH, ["openingKg", "otherKg"]),
    [["100.000", "-1.000"]],
  );
});

const UNTIL_2099 = { from: "2025-03-01", to: "2099-12-31" };

test("an expected lot is in no report, even of a period that holds its date", async () => {
  const roastery = await createReportRoastery(server);
  const lot = await roastery.addLot({ arrivedAt: "2099-02-03" });
  assert.equal(await fetchBalance(roastery, UNTIL_2099, lot), undefined);
});

test("a lot that is counted before its arrival date is received with that count", async () => {
  const roastery = await createReportRoastery(server);
  const lot = await roastery.addLot({ arrivedAt: "2099-02-03" });
  const at = "2025-03-28T10:00:00Z";
  await roastery.runCommand(countStock, { lotId: lot.id, countedKg: 60, at });
  assert.deepEqual(await fetchBalance(roastery, MARCH, lot), [0, 60, 0, 0, 60]);
});

test("a corrected opening stock changes the months up to the first count", async () => {
  const roastery = await createReportRoastery(server);
  await countLot(roastery, "68", "2025-03-31T18:00:00+02:00");
  await roastery.runCommand(correctOpeningStock, {
    lotId: roastery.lot.id,
    openingKg: "69",
  });
  assert.deepEqual(await fetchBalance(roastery, MARCH), [69, 0, 0, -1, 68]);
});
