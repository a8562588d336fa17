import assert from "node:assert/strict";
import { test } from "node:test";
import { createOrderSearch } from "@drumside/domain/orders/createOrderSearch.js";
import fc from "fast-check";

const CUSTOMERS = [
  { id: "cafe", name: "Café Lumière", code: "LUM" },
  { id: "deli", name: "Harbour Deli", code: "HRB" },
];
const ORDERS = [
  { number: null, customerId: "deli" },
  { number: "SO-1012", customerId: "cafe" },
  { number: "SO-1011", customerId: "deli" },
  { number: "SO-1002", customerId: "cafe" },
];

for (const [query, expectedNumbers] of [
  ["so-101", ["SO-1012", "SO-1011"]],
  ["LUMIERE", ["SO-1012", "SO-1002"]],
  ["hrb", [null, "SO-1011"]],
  ["cafe 101", ["SO-1012"]],
  ["null", []],
]) {
  test(`"${query}" finds ${expectedNumbers.length} orders`, () => {
    const matches = createOrderSearch(CUSTOMERS)(ORDERS, query);
    assert.deepEqual(
      matches.map(({ number }) => number),
      expectedNumbers,
    );
  });
}

test("a search that has seen other lists agrees with a new one", () => {
  const reusedSearch = createOrderSearch(CUSTOMERS);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(ORDERS),
      fc.constantFrom("deli", "101", "2"),
      (orders, query) =>
        assert.deepEqual(
          reusedSearch(orders, query),
          createOrderSearch(CUSTOMERS)(orders, query),
        ),
    ),
    { seed: 1 },
  );
});
