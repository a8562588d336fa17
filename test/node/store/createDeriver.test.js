import assert from "node:assert/strict";
import { test } from "node:test";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { createDeriver } from "../../../store/createDeriver.js";

const listLots = (records, { origin }) =>
  records.findBy("lots", "origin", origin);

function setUp() {
  const records = new RecordSet();
  records.put("lots", { id: "a", origin: "Kenya" });
  let notify;
  const derive = createDeriver({
    getRecords: () => records,
    subscribe: (listener) => (notify = listener),
  });
  const getLots = (origin = "Kenya") => derive(listLots, { origin });
  return {
    records,
    notify,
    derive,
    getLots,
    firstLots: getLots(),
    putLot(lot) {
      records.put("lots", lot);
      notify({ lots: new Set([lot.id]) });
    },
  };
}

test("a change to a record that was not read keeps the result", () => {
  const { putLot, getLots, firstLots } = setUp();
  putLot({ id: "b", origin: "Brazil" });
  assert.equal(getLots(), firstLots);
});

test("a result gains a record that now matches", () => {
  const { putLot, getLots } = setUp();
  putLot({ id: "b", origin: "Kenya" });
  assert.equal(getLots().length, 2);
});

test("a result loses a record that no longer matches", () => {
  const { putLot, getLots } = setUp();
  putLot({ id: "a", origin: "Brazil" });
  assert.deepEqual(getLots(), []);
});

test("a result loses a removed record", () => {
  const { records, notify, getLots } = setUp();
  records.remove("lots", "a");
  notify({ lots: new Set(["a"]) });
  assert.deepEqual(getLots(), []);
});

test("a replaced cache drops every result", () => {
  const { records, notify, getLots } = setUp();
  records.remove("lots", "a");
  notify(null);
  assert.deepEqual(getLots(), []);
});

test("other options have their own result", () => {
  assert.deepEqual(setUp().getLots("Brazil"), []);
});

const listLotsByOrigin = (records, { origins }, derive) =>
  origins.map((origin) => derive(listLots, { origin }));

/** The result of `listLotsByOrigin` for Kenya and Brazil, after Brazil gained a lot. */
function setUpNestedChange() {
  const { derive, putLot, firstLots } = setUp();
  const options = { origins: ["Kenya", "Brazil"] };
  derive(listLotsByOrigin, options);
  putLot({ id: "b", origin: "Brazil" });
  const [kenyanLots, brazilianLots] = derive(listLotsByOrigin, options);
  return { firstLots, kenyanLots, brazilianLots };
}

test("a result follows a record that only a nested function read", () => {
  assert.equal(setUpNestedChange().brazilianLots.length, 1);
});

test("a nested result outlives a change to another one", () => {
  const { firstLots, kenyanLots } = setUpNestedChange();
  assert.equal(kenyanLots, firstLots);
});

test("the oldest of thousands of results is dropped", () => {
  const { getLots, firstLots } = setUp();
  for (let index = 0; index < 2000; index++) getLots(`Origin ${index}`);
  assert.notEqual(getLots(), firstLots);
});
