import assert from "node:assert/strict";
import { test } from "node:test";
import { listBuyingAlerts } from "@drumside/domain/buying/buyingAlerts.js";
import { callOffBags } from "@drumside/domain/buying/callOff.js";
import { describeForecast } from "@drumside/domain/buying/describeForecast.js";
import { createForecaster } from "@drumside/domain/buying/forecast.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createStandingOrder } from "@drumside/domain/standing/standingOrder.js";
import { createFormat } from "@drumside/domain/values/createFormat.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const TODAY = "2026-01-12";
const ROAST_DATES = ["2025-12-18", "2025-12-25", "2026-01-01", "2026-01-08"];

/** A lot with `onHandKg` left after four weeks at 35 kg. */
async function createUsedLot(onHandKg, settings) {
  const roastery = createMemoryRoastery(settings);
  const { records } = roastery;
  const options = {
    today: TODAY,
    roastery: records.get("roasteries", roastery.id),
  };
  const addLot = (kg) =>
    roastery.addLot({ arrivedAt: "2025-11-03", onHandKg: kg });
  const { id: lotId } = await addLot(onHandKg + 140);
  for (const date of ROAST_DATES) {
    const at = `${date}T09:00:00Z`;
    const roast = { lotId, deltaKg: -35, reason: "roast", at };
    await roastery.runCommand(adjustStock, roast);
  }
  const forecast = (id = lotId) =>
    createForecaster(records, options)(records.get("lots", id));
  const format = createFormat({ ...options, languageTag: "en-GB" });
  return {
    ...roastery,
    lotId,
    addLot,
    forecast,
    describe: (id) =>
      describeForecast(forecast(id), format, options.roastery).replace(
        /\s/g,
        " ",
      ),
    listAlerts: () =>
      listBuyingAlerts(records, options).map(({ type, date }) => [type, date]),
    async addContract({ leadTimeDays = 21, ...fields } = {}) {
      const supplier = await roastery.addSupplier({ leadTimeDays });
      return roastery.addContract({
        lotId,
        supplierId: supplier.id,
        ...fields,
      });
    },
    async addStandingOrder(qty) {
      const coffee = await roastery.addCoffee([{ id: lotId }]);
      await roastery.runCommand(createStandingOrder, {
        customerId: (await roastery.addCustomer()).id,
        lines: [{ productId: coffee.id, qty }],
        weekdays: [2],
        intervalWeeks: 1,
        startDate: TODAY,
        at: `${TODAY}T08:00:00Z`,
      });
    },
  };
}

test("155 kg on hand and 600 contracted, at 35 a week, are out in June", async () => {
  const roastery = await createUsedLot(155);
  await roastery.addContract();
  assert.equal(
    roastery.describe(),
    "155 kg on hand and 600 contracted, at 35 a week: out in June.",
  );
});

test("a roastery that weighs in pounds reads pounds", async () => {
  const roastery = await createUsedLot(155, { weightUnit: "lb" });
  assert.equal(
    roastery.describe(),
    "342 lb on hand, at 77 a week: out on 12 Feb.",
  );
});

test("the call-off is due one lead time before the stock on hand ends", async () => {
  const roastery = await createUsedLot(155);
  await roastery.addContract({ leadTimeDays: 21 });
  assert.equal(roastery.forecast().callOff.date, "2026-01-22");
});

test("the call-off is never due after the contract's end", async () => {
  const roastery = await createUsedLot(155);
  await roastery.addContract({ drawBy: "2026-01-15" });
  assert.deepEqual(
    [roastery.forecast().callOff.date, roastery.listAlerts()],
    ["2026-01-15", [["drawBy", "2026-01-15"]]],
  );
});

test("a call-off needs a look in the week before it is due", async () => {
  const roastery = await createUsedLot(155);
  await roastery.addContract({ leadTimeDays: 24 });
  assert.deepEqual(roastery.listAlerts(), [["callOff", "2026-01-19"]]);
});

test("bags on their way put the next call-off back", async () => {
  const roastery = await createUsedLot(155);
  const { id } = await roastery.addContract({ leadTimeDays: 24 });
  await roastery.runCommand(callOffBags, {
    contractId: id,
    bagCount: 4,
    expectedDate: "2026-02-01",
  });
  assert.deepEqual(roastery.listAlerts(), []);
});

test("bags that are left near the draw-by date need a look", async () => {
  const roastery = await createUsedLot(2000);
  await roastery.addContract({ drawBy: "2026-02-01" });
  assert.deepEqual(roastery.listAlerts(), [["drawBy", "2026-02-01"]]);
});

test("a late delivery needs a look", async () => {
  const roastery = await createUsedLot(2000);
  const { id } = await roastery.addContract();
  await roastery.runCommand(callOffBags, {
    contractId: id,
    bagCount: 4,
    expectedDate: "2026-01-11",
  });
  assert.deepEqual(roastery.listAlerts(), [["late", "2026-01-11"]]);
});

test("standing orders that need more than recent use set the rate", async () => {
  const roastery = await createUsedLot(155);
  await roastery.addStandingOrder(51);
  // 51 kg roasted at 15% loss.
  assert.equal(roastery.forecast().weeklyKg, "60.000");
});

test("standing orders within recent use are not counted twice", async () => {
  const roastery = await createUsedLot(155);
  await roastery.addStandingOrder(17);
  assert.equal(roastery.forecast().weeklyKg, "35.000");
});

test("a following lot is used from the day on which the first runs out", async () => {
  const roastery = await createUsedLot(70);
  const next = await roastery.addLot(140);
  await roastery.addCoffee([], {
    recipe: [{ lotId: roastery.lotId, parts: 1, nextLotId: next.id }],
  });
  assert.equal(
    roastery.describe(next.id),
    "140 kg on hand, at 35 a week starting on 26 Jan: out on 23 Feb.",
  );
});

test("two lots that follow each other still get a forecast", async () => {
  const roastery = await createUsedLot(70);
  const { id } = await roastery.addLot(140);
  for (const [lotId, nextLotId] of [
    [roastery.lotId, id],
    [id, roastery.lotId],
  ]) {
    await roastery.addCoffee([], { recipe: [{ lotId, parts: 1, nextLotId }] });
  }
  assert.equal(roastery.forecast().outDate, "2026-01-26");
});
