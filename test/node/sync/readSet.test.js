import assert from "node:assert/strict";
import { test } from "node:test";
import { createRecordSet } from "@drumside/domain/records/createRecordSet.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import fc from "fast-check";
import { collectIds } from "../../../sync/collectIds.js";
import { ReadSet } from "../../../sync/ReadSet.js";

const IDS = ["a", "b", "c", "d"];
const idArbitrary = fc.constantFrom(...IDS);
const lotArbitrary = fc
  .record({ id: idArbitrary, origin: fc.constantFrom("Kenya", "Peru") })
  .map(({ id, origin }) => ({ id, origin, producer: `${origin} ${id}` }));

const QUERIES = [
  (records) => records.get("lots", "a"),
  (records) => records.list("lots"),
  (records) => records.findBy("lots", "origin", "Peru"),
  (records) =>
    records.iterateRange("lots", "producer", { from: "K", before: "L" }).next()
      .value,
];

const deltaArbitrary = fc.oneof(
  lotArbitrary.map((lot) => ({ records: { lots: [lot] }, removed: {} })),
  idArbitrary.map((id) => ({ records: {}, removed: { lots: [id] } })),
);

test("a delta that overlaps no read leaves the query's result as it is", () => {
  const inputs = [fc.array(lotArbitrary), fc.constantFrom(...QUERIES)];
  fc.assert(
    fc.property(...inputs, deltaArbitrary, (lots, runQuery, delta) => {
      const records = createRecordSet({ lots });
      const reads = new ReadSet();
      const result = runQuery(reads.trackReads(records));
      records.applyDelta(delta);
      fc.pre(!reads.overlaps(collectIds([delta]), records));
      assert.deepEqual(runQuery(records), result);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a change to a record that was not read does not overlap", () => {
  const reads = new ReadSet();
  const records = new RecordSet();
  reads.trackReads(records).get("lots", "a");
  const delta = { records: { lots: [{ id: "b" }] }, removed: {} };
  assert.equal(reads.overlaps(collectIds([delta]), records), false);
});
