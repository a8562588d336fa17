import assert from "node:assert/strict";
import { test } from "node:test";
import { inspect } from "node:util";
import {
  createDateSchema,
  createIntegerSchema,
  createKgSchema,
  createNullableTextSchema,
  createPriceSchema,
  createTextSchema,
  emailSchema,
  timestampSchema,
} from "@drumside/domain/values/schemas.js";
import fc from "fast-check";

const SCHEMAS = {
  weight: createKgSchema("Weight"),
  price: createPriceSchema("Price"),
  quantity: createIntegerSchema("Quantity", { min: 1, max: 9999 }),
  name: createTextSchema("Name"),
  note: createNullableTextSchema("Note"),
  date: createDateSchema("Date"),
  email: emailSchema,
  timestamp: timestampSchema,
};

for (const [name, input, expected] of [
  ["weight", 93.5, "93.500"],
  ["weight", " +60 ", "60.000"],
  ["weight", "-0", "0.000"],
  ["price", "3.8850", "3.885"],
  ["quantity", "12", 12],
  ["name", " Café ☕ ", "Café ☕"],
  ["note", "  ", null],
  ["date", "2028-02-29", "2028-02-29"],
  ["timestamp", "2026-03-10T22:00:00-03:00", "2026-03-11T01:00:00.000Z"],
]) {
  test(`the ${name} ${inspect(input)} is stored as ${inspect(expected)}`, () => {
    assert.equal(SCHEMAS[name].parse(input), expected);
  });
}

for (const [name, input, expectedMessage] of [
  ["weight", "93,5", "Weight must be a number"],
  ["weight", 1e21, "Weight must be a number"],
  ["weight", 0.1 + 0.2, "Weight can have up to 16 decimals"],
  ["weight", -1, "Weight must be between 0 and 999,999,999 kg"],
  ["weight", null, "Weight is required"],
  ["quantity", 1.5, "Quantity must be a whole number"],
  ["name", "  ", "Name is required"],
  ["name", "a\0b", "Name has a character that cannot be saved"],
  ["name", "\ud83d", "Name has a character that cannot be saved"],
  ["date", "2026-02-29", "Date must be a real date"],
  ["date", "0026-01-01", "Date must be a real date"],
  ["email", "a@b.test\r\nBcc: c@d.test", "Enter a valid e-mail address"],
]) {
  test(`the ${name} ${inspect(input)} is refused: ${expectedMessage}`, () => {
    assert.equal(
      SCHEMAS[name].safeParse(input).error.issues[0].message,
      expectedMessage,
    );
  });
}

test("the server accepts, unchanged, whatever a device's schema put out", () => {
  const inputArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1, stringUnit: "binary" }),
    fc.integer().map((units) => units / 1000),
  );
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      for (const schema of Object.values(SCHEMAS)) {
        const { success, data } = schema.safeParse(input);
        if (success) assert.equal(schema.parse(data), data);
      }
    }),
    {
      seed: 1,
      numRuns: 300,
      examples: [["1900-01-01T00:00:00+01:00"], ["2999-12-31T23:59:00-01:00"]],
    },
  );
});
