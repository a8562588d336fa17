import assert from "node:assert/strict";
import { test } from "node:test";
import { format } from "date-fns/format";
import fc from "fast-check";
import { parseTestFile } from "../../support/imports.js";

async function parseColumn(kind, header, cells, options) {
  const lines = [header, ...cells].map((cell, index) => `row ${index};${cell}`);
  const { rows, mappedFields, questions } = await parseTestFile(
    kind,
    lines,
    options,
  );
  return {
    values: rows.map(({ values }) => values[mappedFields[0]]),
    errors: rows.map(({ error }) => error),
    questionIds: questions.map(({ id }) => id),
  };
}

const READINGS = [
  ["lots", "Stock", "93,5", "93.5"],
  ["lots", "Stock", "1.234,5 kg", "1234.5"],
  ["lots", "Stock", "1\u00a0234,5", "1234.5"],
  ["lots", "Stock", "1.225E+01", "12.25"],
  ["lots", "Stock", "100 lbs", "45.359237"],
  ["lots", "Stock (lb)", "100", "45.359237"],
  ["lots", "Stock", "12 bags × 69 kg", "828"],
  ["lots", "Cost", "€4.50/lb", "9.9208"],
  ["lots", "Arrived", "April 4th, 2015", "2015-04-04"],
  ["lots", "Arrived", "4. März 2026", "2026-03-04"],
  ["lots", "Arrived", "31-Jan-24", "2024-01-31"],
  ["lots", "Arrived", "2026-01-05T23:30:00-03:00", "2026-01-05"],
  ["lots", "Arrived", "45322", "2024-01-31"],
  ["customers", "Customer No.", "0042", "0042"],
  ["customers", "Customer ID", "'0042", "0042"],
  ["customers", "Phone", "n/a", undefined],
  ["products", "Price", "12,- €", "12"],
  ["products", "Price", "EUR 1,250.50", "1250.5"],
  ["products", "Size", "250 g", "bag250g"],
  ["products", "Size", "12oz bag", "bag12oz"],
  ["products", "Size", "0,5 kg", "bag0.5kg"],
  ["products", "Size", "1 x 250g", "bag250g"],
  ["products", "Size", "250g / 8.8oz", "bag250g"],
  ["products", "Size", "12 oz (340 g)", "bag12oz"],
  ["products", "Size", "per kg", "kg"],
  ["products", "Size", "per pound", "lb"],
  ["analyses", "Moisture", "0.12", "12"],
  ["analyses", "Moisture", "10,8 %", "10.8"],
  ["analyses", "Moisture", "0", undefined],
  ["analyses", "Density", "0.68", "680"],
  ["analyses", "Density", "1,150", "1150"],
  ["analyses", "Screen", "17/18", "17/18"],
  ["analyses", "Defects", "n/a", undefined],
  ["cuppings", "Score", "86.125", "86.13"],
  ["orders", "Status", "Awaiting Payment", "confirmed"],
  ["orders", "Fulfillment Status", "partial", "picking"],
];

for (const [kind, header, cell, expected] of READINGS) {
  test(`${header} "${cell}" is read as ${expected}`, async () => {
    assert.deepEqual(await parseColumn(kind, header, [cell]), {
      values: [expected],
      errors: [null],
      questionIds: [],
    });
  });
}

const REFUSALS = [
  ["lots", "Stock", "2 kg,lbs", /has two units/],
  ["lots", "Stock", "12 crates", /is not in kg or lb/],
  ["lots", "Stock", "#REF!", /is not a number/],
  ["lots", "Origin", "#N/A", /is a spreadsheet error/],
  ["lots", "Arrived", "31/02/2026", /is not a date/],
  ["lots", "Code", "4.00638E+12", /lost digits/],
  ["products", "Price", "$12", /is not an amount in EUR/],
  ["products", "Price (USD)", "12", /is not in EUR/],
  ["orders", "Currency", "USD", /is not EUR/],
  ["orders", "Status", "Partial", /must be one of/],
  ["products", "Size", "250", /is not a size/],
  ["products", "Size", "250g / 1kg", /is not a size of one pack/],
  ["orders", "Unit", "Case of 6", /is not a size of one pack/],
  ["orders", "Unit", "Box of 6", /is not a size of one pack/],
];

for (const [kind, header, cell, expected] of REFUSALS) {
  test(`${header} "${cell}" is refused`, async () => {
    const { errors } = await parseColumn(kind, header, [cell]);
    assert.match(errors[0], expected);
  });
}

const AMBIGUITIES = [
  [
    "Arrived",
    "03/04/2026",
    "arrivedAt.order",
    "mdy",
    "04/25/2026",
    "2026-03-04",
  ],
  ["Stock", "1.250", "onHandKg.decimal", "comma", "12,5", "1250"],
];

for (const [header, cell, questionId, answer, proof, expected] of AMBIGUITIES) {
  test(`"${cell}" alone is asked about`, async () => {
    const { questionIds } = await parseColumn("lots", header, [cell]);
    assert.deepEqual(questionIds, [questionId]);
  });

  test(`"${cell}" follows the answer`, async () => {
    const answers = { [questionId]: answer };
    const { values } = await parseColumn("lots", header, [cell], { answers });
    assert.deepEqual(values, [expected]);
  });

  test(`"${cell}" is settled by "${proof}" in a later row`, async () => {
    const { values, questionIds } = await parseColumn("lots", header, [
      cell,
      proof,
    ]);
    assert.deepEqual([values[0], questionIds], [expected, []]);
  });
}

test("a pounds roastery is asked about a bare weight", async () => {
  const { questionIds } = await parseColumn("lots", "Stock", ["60"], {
    weightUnit: "lb",
  });
  assert.deepEqual(questionIds, ["onHandKg.unit"]);
});

test("a bare weight among kilograms and pounds is refused", async () => {
  const { errors } = await parseColumn("lots", "Stock", ["6", "1 kg", "1 lb"]);
  assert.match(errors[0], /has no unit/);
});

test("a unit column gives the unit of its row's weight", async () => {
  const { rows } = await parseTestFile("lots", "Quantity,Unit\n100,lbs");
  assert.equal(rows[0].values.onHandKg, "45.359237");
});

test("dates in any one spelling are read correctly or asked about", async () => {
  const dates = fc.array(
    fc.date({
      min: new Date(1990, 0),
      max: new Date(2060, 0),
      noInvalidDate: true,
    }),
    { minLength: 1, maxLength: 3 },
  );
  const patterns = fc.constantFrom(
    "dd/MM/yyyy",
    "M/d/yy",
    "d.M.yyyy HH:mm",
    "yyyy/MM/dd",
    "yyyyMMdd",
    "EEEE, MMMM do, yyyy",
    "d MMM yy",
  );
  const property = fc.asyncProperty(dates, patterns, async (days, pattern) => {
    const cells = days.map((day) => format(day, pattern));
    const { values, questionIds } = await parseColumn("lots", "Date", cells);
    if (questionIds.length > 0) {
      assert.ok(days.every((day) => day.getDate() <= 12));
    } else {
      assert.deepEqual(
        values,
        days.map((day) => format(day, "yyyy-MM-dd")),
      );
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 200 });
});
