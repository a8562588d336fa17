import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { createRecordSet } from "@drumside/domain/records/createRecordSet.js";
import fc from "fast-check";
import { listRecordsWhere, updateTables } from "../../../store/tables.js";

fc.configureGlobal({ seed: 1, numRuns: 200 });

const STATUSES = ["draft", "confirmed", "cancelled"];

// Few values, so that replacements, ties and unchanged records are common.
const idArbitrary = fc.constantFrom(..."abcdefgh");
const ordersArbitrary = fc.array(
  fc.record(
    {
      id: idArbitrary,
      status: fc.constantFrom(...STATUSES),
      createdAt: fc.constantFrom("2026-03-01", "2026-03-02", "2026-03-03"),
    },
    { noNullPrototype: true },
  ),
);
const changeArbitrary = fc.record({
  orders: ordersArbitrary,
  removedIds: fc.array(idArbitrary, { maxLength: 3 }),
});

const listGroups = (table) =>
  STATUSES.map((status) => listRecordsWhere(table, "status", status));

function createTableState(initialOrders) {
  const records = createRecordSet({ orders: initialOrders });
  const state = {
    records,
    tables: updateTables(undefined, records, null),
    applyChange({ orders, removedIds = [] }) {
      records.applyDelta({
        records: { orders },
        removed: { orders: removedIds },
      });
      const ids = new Set([...orders.map(({ id }) => id), ...removedIds]);
      state.tables = updateTables(state.tables, records, { orders: ids });
    },
  };
  return state;
}

/** Calls `checkTable(table, expectedOrders, previous)` after each random change. */
function assertAfterEachChange(checkTable) {
  fc.assert(
    fc.property(
      ordersArbitrary,
      fc.array(changeArbitrary),
      (orders, changes) => {
        const state = createTableState(orders);
        for (const change of changes) {
          const { list, byId } = state.tables.orders;
          const groups = listGroups(state.tables.orders);
          const previous = {
            byId: new Map(byId),
            arrays: [list, ...groups],
            arrayCopies: structuredClone([list, ...groups]),
          };
          state.applyChange(change);
          const expectedOrders = state.records
            .list("orders")
            .sort((left, right) => left.id.localeCompare(right.id))
            .sort((left, right) =>
              right.createdAt.localeCompare(left.createdAt),
            );
          checkTable(state.tables.orders, expectedOrders, previous);
        }
      },
    ),
  );
}

test("the list holds the current orders, newest first", () => {
  assertAfterEachChange((table, expectedOrders) =>
    assert.deepEqual(table.list, expectedOrders),
  );
});

test("orders with equal timestamps are listed by number, highest first", () => {
  const { tables } = createTableState(
    ["A-9", "A-100", "A-20"].map((number, index) => ({
      id: String(index),
      number,
      createdAt: "2026-03-01",
    })),
  );
  assert.deepEqual(
    tables.orders.list.map(({ number }) => number),
    ["A-100", "A-20", "A-9"],
  );
});

test("products of one name are listed by pack size, and then the loose one", () => {
  const products = ["kg", "bag5lb", "bag250g", "bag1kg"].map((unit, index) => ({
    id: String(index),
    name: "Guji",
    sku: unit,
    unit,
  }));
  const tables = updateTables(undefined, createRecordSet({ products }), null);
  assert.deepEqual(
    tables.products.list.map(({ unit }) => unit),
    ["bag250g", "bag1kg", "bag5lb", "kg"],
  );
});

test("byId holds the current orders and no others", () => {
  assertAfterEachChange((table, expectedOrders) =>
    assert.deepEqual(
      table.byId,
      new Map(expectedOrders.map((order) => [order.id, order])),
    ),
  );
});

test("a group equals the list filtered by its field", () => {
  assertAfterEachChange((table, expectedOrders) =>
    assert.deepEqual(
      listGroups(table),
      STATUSES.map((status) =>
        expectedOrders.filter((order) => order.status === status),
      ),
    ),
  );
});

test("a record keeps its identity while its content is equal", () => {
  assertAfterEachChange((table, _, previous) => {
    for (const order of table.list) {
      const previousOrder = previous.byId.get(order.id);
      assert.equal(
        order === previousOrder,
        isDeepStrictEqual(order, previousOrder),
      );
    }
  });
});

test("a list or group keeps its identity while its content is equal", () => {
  assertAfterEachChange((table, _, previous) => {
    [table.list, ...listGroups(table)].forEach((array, index) =>
      assert.equal(
        array === previous.arrays[index],
        isDeepStrictEqual(array, previous.arrayCopies[index]),
      ),
    );
  });
});

test("a change never mutates an array that a screen holds", () => {
  assertAfterEachChange((table, _, previous) =>
    assert.deepEqual(previous.arrays, previous.arrayCopies),
  );
});

test("a change to orders keeps the tables of other kinds", () => {
  const state = createTableState([]);
  const { customers } = state.tables;
  state.applyChange({ orders: [{ id: "a", createdAt: "2026-03-01" }] });
  assert.equal(state.tables.customers, customers);
});

test("a change of thousands of orders replaces the groups", () => {
  const createOrders = (status) =>
    Array.from({ length: 2000 }, (_, index) => ({
      id: String(index).padStart(4, "0"),
      status,
      createdAt: "2026-03-01",
    }));
  const state = createTableState(createOrders("draft"));
  listGroups(state.tables.orders);
  const orders = createOrders("confirmed");
  state.applyChange({ orders });
  assert.deepEqual(listGroups(state.tables.orders), [[], orders, []]);
});

test("a table that changes before its list is read sorts the new records", () => {
  const records = createRecordSet({ lots: [{ id: "1", code: "B" }] });
  const tables = updateTables(undefined, records, null);
  records.put("lots", { id: "2", code: "A" });
  const { lots } = updateTables(tables, records, { lots: new Set(["2"]) });
  assert.deepEqual(
    lots.list.map(({ code }) => code),
    ["A", "B"],
  );
});

test("a function's group is sorted, although the list was never read", () => {
  const isDraft = ({ status }) => status === "draft";
  fc.assert(
    fc.property(ordersArbitrary, changeArbitrary, (orders, change) => {
      const state = createTableState(orders);
      listRecordsWhere(state.tables.orders, isDraft, false);
      state.applyChange(change);
      const drafts = listRecordsWhere(state.tables.orders, isDraft, true);
      assert.deepEqual(drafts, state.tables.orders.list.filter(isDraft));
    }),
  );
});
