import assert from "node:assert/strict";
import { test } from "node:test";
import {
  callOffBags,
  cancelCallOff,
  updateCallOff,
} from "@drumside/domain/buying/callOff.js";
import { updateContract } from "@drumside/domain/buying/contract.js";
import {
  getContractBalance,
  sumContractBalances,
} from "@drumside/domain/buying/contractBalance.js";
import {
  receiveCallOff,
  undoReceiveCallOff,
} from "@drumside/domain/buying/receiveCallOff.js";
import { resolveCode } from "@drumside/domain/codes/resolveCode.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

/** 10 bags of 60 kg at 10.60, of which 4 are called off, for 35 kg at 9.80. */
async function createCalledOffContract(fields) {
  const roastery = createMemoryRoastery();
  const { records, saveRecord } = roastery;
  const lot = await roastery.addLot({ onHandKg: "35", costPerKg: "9.80" });
  const supplier = await roastery.addSupplier({ leadTimeDays: 10 });
  const { id: contractId } = await roastery.addContract({
    code: "P-2041",
    supplierId: supplier.id,
    lotId: lot.id,
    ...fields,
  });
  const callOff = (bagCount) =>
    saveRecord(callOffBags, {
      contractId,
      bagCount,
      at: "2026-03-02T09:00:00Z",
    });
  const first = await callOff(4);
  const getContract = () => records.get("contracts", contractId);
  const getBalance = () => getContractBalance(records, getContract());
  return {
    ...roastery,
    first,
    callOff,
    getContract,
    getBalance,
    getBags: () => Object.values(getBalance().bags),
    getLot: () => records.get("lots", getContract().lotId),
    editContract: (input) =>
      saveRecord(updateContract, { id: contractId, ...input }),
    run: (command, input) => saveRecord(command, { id: first.id, ...input }),
    receive: (kg, input) =>
      saveRecord(receiveCallOff, { id: first.id, kg, ...input }),
  };
}

test("a call-off is expected after the supplier's lead time", async () => {
  const { first } = await createCalledOffContract();
  assert.equal(first.expectedDate, "2026-03-12");
});

test("the lead time starts when the coffee is available", async () => {
  const { first } = await createCalledOffContract({
    availableFrom: "2026-04-01",
  });
  assert.equal(first.expectedDate, "2026-04-11");
});

test("bags on their way and at the importer are committed money", async () => {
  const { getBalance } = await createCalledOffContract({ drawnBagCount: 1 });
  assert.deepEqual(getBalance(), {
    bags: { received: 1, expected: 4, undrawn: 5 },
    expectedKg: "240.000",
    undrawnKg: "300.000",
    committed: "5724.00",
  });
});

test("a contract without a price is named, and not summed as free", async () => {
  const { records, getContract } = await createCalledOffContract({
    costPerKg: null,
  });
  assert.equal(sumContractBalances(records, [getContract()]).unpricedCount, 1);
});

test("receiving books the weighed amount at the contract's price", async () => {
  const { receive, getLot, getBags } = await createCalledOffContract();
  await receive("238.5", { freight: "47.70" });
  const { onHandKg, costPerKg } = getLot();
  // (35 × 9.80 + 238.5 × 10.60 + 47.70) ÷ 273.5
  assert.deepEqual(
    [onHandKg, Number(costPerKg).toFixed(4), getBags()],
    ["273.500", "10.6720", [4, 0, 6]],
  );
});

test("the first delivery of a new coffee makes its lot", async () => {
  const { receive, getLot } = await createCalledOffContract({ lotId: null });
  await receive("240");
  const { code, origin, onHandKg, costPerKg } = getLot();
  assert.deepEqual(
    [code, origin, onHandKg, costPerKg],
    ["P-2041", "Guji natural", "240.000", "10.60"],
  );
});

test("two phones that each start the new lot fill the same one", async () => {
  const roastery = await createCalledOffContract({ lotId: null });
  const second = await roastery.callOff(1);
  await roastery.receive("240", { lotCode: "ETH-9" });
  await roastery.receive("60", { id: second.id, lotCode: "eth-9" });
  assert.equal(roastery.getLot().onHandKg, "300.000");
});

test("a delivery that two people book alike is booked once", async () => {
  const { receive, getLot } = await createCalledOffContract();
  await receive("240");
  await receive("240");
  assert.equal(getLot().onHandKg, "275.000");
});

test("a second, different weight of one delivery is refused", async () => {
  const { receive } = await createCalledOffContract();
  await receive("240");
  await assert.rejects(receive("238"), /already been received/);
});

test("a second booking of one delivery adds the freight that the first lacks", async () => {
  const { receive, getLot } = await createCalledOffContract();
  await receive("240");
  await receive("240", { freight: "85" });
  assert.equal(getLot().costEvents[0].freight, "85.00");
});

test("a second, different freight of one delivery is refused", async () => {
  const { receive } = await createCalledOffContract();
  await receive("240", { freight: "50" });
  await assert.rejects(receive("240", { freight: "85" }), /freight differs/);
});

test("bags that did not come stay on their way", async () => {
  const { receive, getBags } = await createCalledOffContract();
  await receive("180", { bagCount: 3 });
  assert.deepEqual(getBags(), [3, 1, 6]);
});

test("a delivery that arrives after a teammate cancelled it is received", async () => {
  const { run, receive, getBags } = await createCalledOffContract();
  await run(cancelCallOff);
  await receive("240");
  assert.deepEqual(getBags(), [4, 0, 6]);
});

test("a received delivery cannot be cancelled", async () => {
  const { run, receive } = await createCalledOffContract();
  await receive("240");
  await assert.rejects(run(cancelCallOff), /already been received/);
});

test("taking a receipt back restores the lot and expects the bags again", async () => {
  const { run, receive, getLot, getBags } = await createCalledOffContract();
  await receive("240", { freight: "50" });
  await run(undoReceiveCallOff);
  assert.deepEqual(
    [getLot().onHandKg, getLot().costPerKg, getBags()],
    ["35.000", "9.80", [0, 4, 6]],
  );
});

test("a contract's new price leaves received deliveries as they were", async () => {
  const { receive, editContract, getLot } = await createCalledOffContract();
  await receive("120");
  await editContract({ costPerKg: "20" });
  assert.equal(Number(getLot().costPerKg).toFixed(4), "10.4194");
});

for (const [name, overdraw] of Object.entries({
  "a call-off": ({ callOff }) => callOff(7),
  "a changed call-off": ({ run }) => run(updateCallOff, { bagCount: 11 }),
  "a receipt": ({ receive }) => receive("660", { bagCount: 11 }),
  "a smaller contract": ({ editContract }) => editContract({ bagCount: 3 }),
})) {
  test(`${name} cannot draw more bags than the contract has`, async () => {
    await assert.rejects(
      overdraw(await createCalledOffContract()),
      /has only|fewer than/,
    );
  });
}

test("a scanned reference finds its contract", async () => {
  const { records, getContract } = await createCalledOffContract();
  assert.equal(resolveCode(records, "p-2041").record, getContract());
});
