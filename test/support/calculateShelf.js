// The rules of the shelf as one plain pass over its events. It uses none of the
// product's code, so that tests can hold the ledger against it.

const DECIMAL_PLACES = 20;

/** A decimal string of kg as an integer. */
export function toUnits(kg) {
  const [whole, fraction = ""] = String(kg).split(".");
  return BigInt(whole + fraction.padEnd(DECIMAL_PLACES, "0"));
}

const getMin = (left, right) => (left < right ? left : right);

const sortBy = (items, getKey) =>
  [...items].sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1));

function listCandidates(batches, { coffeeIds, freshFrom, at }) {
  const usable = batches.filter(
    (batch) =>
      coffeeIds.includes(batch.coffeeId) &&
      batch.stockedAt <= at &&
      batch.units > 0n &&
      !batch.isHeld,
  );
  return sortBy(
    usable,
    ({ roastDate, stockedAt, id }) =>
      `${roastDate < freshFrom ? "stale" : "fresh"} ${roastDate} ${stockedAt} ${id}`,
  );
}

function takeStock(batchesById, event) {
  const taken = [];
  let missingUnits = toUnits(event.kg);
  function takeFrom(batch, maxUnits, isStated) {
    const units = getMin(missingUnits, maxUnits);
    if (batch) batch.units -= units;
    missingUnits -= units;
    if (units > 0n) taken.push({ batchId: batch?.id ?? null, units, isStated });
  }
  for (const { batchId, kg } of event.statements) {
    const batch = batchesById.get(batchId);
    if (batch) takeFrom(batch, kg ? toUnits(kg) : missingUnits, true);
  }
  for (const batch of listCandidates([...batchesById.values()], event)) {
    takeFrom(batch, batch.units, false);
  }
  takeFrom(null, missingUnits, false);
  return taken;
}

/** Labels `taken` with the lines that it fills in turn. */
function splitByLine(taken, { kg, lines = [{ lineId: null, kg }] }) {
  const sources = taken.map((item) => ({ ...item }));
  return lines.flatMap((line) =>
    takeUnits(sources, line).map((item) => ({ ...item, lineId: line.lineId })),
  );
}

/** Removes the weight of a line from the first of `sources`, and returns it. */
function takeUnits(sources, { kg }) {
  let missingUnits = toUnits(kg);
  return sources.flatMap((source) => {
    const units = getMin(missingUnits, source.units);
    source.units -= units;
    missingUnits -= units;
    return units > 0n ? { ...source, units } : [];
  });
}

/** What stays out after a return: the first weight of each of its lines. */
function keepStock(batchesById, previous, { lines = [] }) {
  const kept = lines.flatMap((line) =>
    takeUnits(
      previous.filter(({ lineId }) => lineId === line.lineId),
      line,
    ),
  );
  for (const { batchId, units } of kept) {
    if (batchId) batchesById.get(batchId).units -= units;
  }
  return kept;
}

/** Sums `{orderId, batchId, isStated, units}` items by everything but their weight. */
function sumAllocations(items) {
  const sums = {};
  for (const { orderId, batchId, isStated, units } of items) {
    const key = `${orderId} ${batchId} ${isStated ? "stated" : "assumed"}`;
    sums[key] = (sums[key] ?? 0n) + units;
  }
  return sums;
}

/**
 * `batches` are the `{id, coffeeId, roastDate, stockedAt}` that are not void, and
 * `events` what happened, with corrections already applied, in order of time.
 */
export function calculateShelf(batches, events) {
  const batchesById = new Map(
    batches.map((batch) => [batch.id, { ...batch, units: 0n, isHeld: false }]),
  );
  const takenByPack = new Map();
  for (const event of events) {
    const { type, orderId, at } = event;
    const batch = batchesById.get(event.batchId);
    if (orderId) {
      const key = `${orderId} ${event.coffeeId}`;
      const previous = takenByPack.get(key) ?? [];
      for (const { batchId, units } of previous) {
        if (batchId) batchesById.get(batchId).units += units;
      }
      const taken =
        type === "pack"
          ? splitByLine(takeStock(batchesById, event), event)
          : keepStock(batchesById, previous, event);
      takenByPack.set(
        key,
        taken.map((item) => ({ ...item, orderId })),
      );
    }
    if (!batch) continue;
    if (type === "entry") batch.units += toUnits(event.kg);
    if (type === "writeOff") batch.units -= toUnits(event.kg);
    if (type === "count" && at >= batch.stockedAt) {
      batch.units = toUnits(event.kg);
    }
    if (type === "hold" || event.isHeld) batch.isHeld = true;
    if (type === "release") batch.isHeld = false;
  }
  return {
    batches: Object.fromEntries(
      [...batchesById.values()].map(({ id, units, isHeld }) => [
        id,
        { units, isHeld },
      ]),
    ),
    allocations: sumAllocations([...takenByPack.values()].flat()),
  };
}

/** The product's stored batches and orders, in the shape that `calculateShelf` returns. */
export function readShelf(batches, orders) {
  return {
    batches: Object.fromEntries(
      batches
        .filter(({ history }) =>
          history.every(({ event }) => event !== "voided"),
        )
        .map(({ id, onHandKg, differenceKg, isHeld }) => [
          id,
          { units: toUnits(onHandKg) - toUnits(differenceKg), isHeld },
        ]),
    ),
    allocations: sumAllocations(
      orders.flatMap(({ id, allocations }) =>
        allocations.map((item) => ({
          ...item,
          orderId: id,
          units: toUnits(item.kg),
        })),
      ),
    ),
  };
}
