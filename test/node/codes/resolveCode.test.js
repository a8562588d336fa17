import assert from "node:assert/strict";
import { test } from "node:test";
import { formatLabelCode } from "@drumside/domain/codes/labelCode.js";
import {
  describeUnknownCode,
  isValidCode,
  resolveCode,
} from "@drumside/domain/codes/resolveCode.js";
import { createRecordSet } from "@drumside/domain/records/createRecordSet.js";
import fc from "fast-check";

/** One record of each type with `code`. Each id is the record's type. */
const createRecordsWithCode = (code) => ({
  lots: [{ id: "lot", code }],
  orders: [{ id: "order", code, number: "SO-1001" }],
  customers: [{ id: "cust", code }],
});

const resolveId = (records, text) =>
  resolveCode(createRecordSet(records), text)?.record.id;

test("a label resolves to its own record, whatever characters its code has", () => {
  const codes = fc
    .oneof(
      fc.string({ unit: "grapheme" }),
      fc.constantFrom("rc:lot:A", "]C1A", "a:b", "036000291452"),
    )
    .filter(isValidCode);
  const types = fc.constantFrom("lot", "order", "cust");
  fc.assert(
    fc.property(types, codes, (type, code) => {
      const records = createRecordsWithCode(code);
      assert.equal(resolveId(records, formatLabelCode(type, code)), type);
    }),
    { seed: 8, numRuns: 500 },
  );
});

test("a plain code matches a lot, then an order, then a customer", () => {
  const { lots, orders, customers } = createRecordsWithCode("A-1");
  assert.equal(resolveId({ lots, orders, customers }, "A-1"), "lot");
  assert.equal(resolveId({ orders, customers }, "A-1"), "order");
  assert.equal(resolveId({ customers }, "A-1"), "cust");
});

test("a label never matches a record of another type", () => {
  const { customers } = createRecordsWithCode("A-1");
  assert.equal(resolveId({ customers }, "rc:lot:A-1"), undefined);
});

test("an order's number finds the order", () => {
  assert.equal(resolveId(createRecordsWithCode("A-1"), "so-1001"), "order");
});

test("a customer's code ranks above an order's number", () => {
  const { orders } = createRecordsWithCode("A-1");
  const { customers } = createRecordsWithCode("SO-1001");
  assert.equal(resolveId({ orders, customers }, "SO-1001"), "cust");
});

for (const [text, storedCode] of [
  ["]C1KEN-0207", "KEN-0207"],
  ["]Q1rc:lot:KEN-0207", "KEN-0207"],
  ["RC:LOT:ken-0207", "KEN-0207"],
  [" ken-0207\r\n", "KEN-0207"],
  ["036000291452", "0036000291452"],
  ["0036000291452", "036000291452"],
  ["]E00036000291452", "036000291452"],
]) {
  test(`${JSON.stringify(text)} finds the lot ${storedCode}`, () => {
    assert.equal(resolveId(createRecordsWithCode(storedCode), text), "lot");
  });
}

test("the message for an unknown label names its code", () => {
  assert.equal(describeUnknownCode("rc:lot:X-9"), "No record for code X-9");
});

test("the message for a very long code is truncated", () => {
  assert.equal(
    describeUnknownCode("x".repeat(4000)),
    `No record for code ${"x".repeat(64)}…`,
  );
});

test("a batch is found by its number", () => {
  const roastedStock = [{ id: "batch", number: "B-0012" }];
  assert.equal(resolveId({ roastedStock }, "b-0012"), "batch");
});

test("a customer's code ranks above an equal batch number, unless the label says batch", () => {
  const records = {
    customers: [{ id: "cust", code: "B-0012" }],
    roastedStock: [{ id: "batch", number: "B-0012" }],
  };
  assert.equal(resolveId(records, "B-0012"), "cust");
  assert.equal(resolveId(records, "rc:batch:B-0012"), "batch");
});
