import assert from "node:assert/strict";
import { test } from "node:test";
import { format } from "date-fns/format";
import fc from "fast-check";
import { IMPORT_DEFINITIONS } from "../../../server/import/kinds/index.js";
import { createHeaderMatcher } from "../../../server/import/table/headerNames.js";
import { parseTestFile } from "../../support/imports.js";

/** Parses `cells` as the only column, and returns the questions about the cells. */
function parseColumn(kind, header, cells, answers = { unit: "kg" }) {
  const lines = [header, ...cells].map((cell, index) => `${cell};row ${index}`);
  const [field] = Object.keys(
    createHeaderMatcher(IMPORT_DEFINITIONS[kind].fields)(header),
  );
  const mapping = [{ header, field }];
  const { rows, questions } = parseTestFile(kind, lines, { answers, mapping });
  return {
    values: rows.map(({ values }) => values[field]),
    errors: rows.map(({ error }) => error?.message ?? null),
    questionIds: questions
      .map(({ id }) => id)
      .filter((id) => !id.endsWith(".column")),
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
  ["lots", "Arrived", "Aug 2026", "2026-08-01"],
  ["lots", "Arrived", "2026-03", "2026-03-01"],
  ["customers", "Email", "a@pier.test, b@pier.test", "a@pier.test"],
  ["products", "Size", "each", "each"],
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
  test(`${header} "${cell}" is read as ${expected}`, () => {
    assert.deepEqual(parseColumn(kind, header, [cell]), {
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
  ["orders", "Status", "Partial", /is not known/],
  ["orders", "Date", "Aug 2026", /is not a date/],
  ["products", "Size", "6 x 250g", /is not a size of one pack/],
  ["products", "Size", "250g / 1kg", /is not a size of one pack/],
  ["orders", "Unit", "Case of 6", /is not a size of one pack/],
  ["orders", "Unit", "Box of 6", /is not a size of one pack/],
];

for (const [kind, header, cell, expected] of REFUSALS) {
  test(`${header} "${cell}" is refused`, () => {
    const { errors } = parseColumn(kind, header, [cell]);
    assert.match(errors[0], expected);
  });
}

const AMBIGUITIES = [
  ["Arrived", "03/04/2026", "dateOrder", "mdy", "04/25/2026", "2026-03-04"],
  ["Stock", "1.250", "decimal", "comma", "12,5", "1250"],
];

for (const [header, cell, questionId, answer, proof, expected] of AMBIGUITIES) {
  test(`"${cell}" alone is asked about`, () => {
    const { questionIds } = parseColumn("lots", header, [cell]);
    assert.deepEqual(questionIds, [questionId]);
  });

  test(`"${cell}" follows the answer`, () => {
    const answers = { unit: "kg", [questionId]: answer };
    const { values } = parseColumn("lots", header, [cell], answers);
    assert.deepEqual(values, [expected]);
  });

  test(`"${cell}" is settled by "${proof}" in a later row`, () => {
    const { values, questionIds } = parseColumn("lots", header, [cell, proof]);
    assert.deepEqual([values[0], questionIds], [expected, []]);
  });
}

test("an answer may name its column, as in 1.0.0", () => {
  const answers = { "arrivedAt.order": "mdy" };
  const { values } = parseColumn("lots", "Arrived", ["03/04/2026"], answers);
  assert.deepEqual(values, ["2026-03-04"]);
});

for (const [kind, header, expectedId] of [
  ["lots", "Stock", "unit"],
  ["lots", "Price", "costPerKg.basis"],
  ["products", "Size", "unit.unit"],
]) {
  test(`a bare number under ${header} is asked about`, () => {
    assert.deepEqual(parseColumn(kind, header, ["60"], {}).questionIds, [
      expectedId,
    ]);
  });
}

test("a bare weight among kilograms and pounds is refused", () => {
  const { errors } = parseColumn("lots", "Stock", ["6", "1 kg", "1 lb"], {});
  assert.match(errors[0], /has no unit/);
});

test("a recipe's components may be separated by commas", () => {
  const { values } = parseColumn("products", "Recipe", ["BRA-01 3, ETH-02 1"]);
  assert.deepEqual(values[0], [
    { code: "BRA-01", parts: "3" },
    { code: "ETH-02", parts: "1" },
  ]);
});

test("a unit column gives the unit of its row's weight", () => {
  const { rows } = parseTestFile("lots", "Quantity,Unit\n100,lbs");
  assert.equal(rows[0].values.onHandKg, "45.359237");
});

test("dates in any one spelling are read correctly or asked about", () => {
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
  const property = fc.property(dates, patterns, (days, pattern) => {
    const cells = days.map((day) => format(day, pattern));
    const { values, questionIds } = parseColumn("lots", "Date", cells);
    if (questionIds.length > 0) {
      assert.ok(days.every((day) => day.getDate() <= 12));
    } else {
      assert.deepEqual(
        values,
        days.map((day) => format(day, "yyyy-MM-dd")),
      );
    }
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});
