// The rules of the shelf as one plain pass over its events. It uses none of the
// product's code, so that tests can hold the ledger against it.

const DECIMAL_PLACES = 20;

/** A decimal string of kg as an integer. */
function toUnits(kg) {
  const [whole, fraction = ""] = String(kg).split(".");
  return BigInt(whole + fraction.padEnd(DECIMAL_PLACES, "0"));
}

const getMin = (left, right) => (left < right ? left : right);

const sumUnits = (items) => items.reduce((sum, { units }) => sum + units, 0n);

const sortBy = (items, getKey) =>
  [...items].sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1));

const getBagKey = ({ productId, grind, unitKg }) =>
  `${productId} ${grind} ${unitKg}`;

// A batch has loose `units`, which can be negative, and `bagUnits` by bag key.
const getBagUnits = (batch, bag) => batch.bagUnits[getBagKey(bag)] ?? 0n;

function addBagUnits(batch, bag, units) {
  batch.bagUnits[getBagKey(bag)] = getBagUnits(batch, bag) + units;
}

const dropEmpty = (bagUnits) =>
  Object.fromEntries(
    Object.entries(bagUnits).filter(([, units]) => units > 0n),
  );

const isHeld = (batchesById, { hasOwnHold, partIds = [] }) =>
  hasOwnHold || partIds.some((id) => isHeld(batchesById, batchesById.get(id)));

function listCandidates(batchesById, { coffeeIds, at }) {
  const usable = [...batchesById.values()].filter(
    (batch) =>
      coffeeIds.includes(batch.coffeeId) &&
      batch.stockedAt <= at &&
      !isHeld(batchesById, batch),
  );
  return sortBy(
    usable,
    ({ roastDate, stockedAt, id }) => `${roastDate} ${stockedAt} ${id}`,
  );
}

function takeStock(batchesById, event) {
  const taken = [];
  const needs = event.lines.map((line) => ({
    ...line,
    units: toUnits(line.kg),
  }));

  function takeBags(batch, maxUnits, isStated, ownNeeds = needs) {
    let restUnits = maxUnits;
    for (const need of ownNeeds.filter(({ bag }) => bag)) {
      const { bag } = need;
      const units = toUnits(bag.unitKg);
      while (
        [need.units, restUnits, getBagUnits(batch, bag)].every(
          (other) => other >= units,
        )
      ) {
        addBagUnits(batch, bag, -units);
        need.units -= units;
        restUnits -= units;
        taken.push({ ...need, batchId: batch.id, units, isStated });
      }
    }
    return restUnits;
  }

  function takeLoose(batch, maxUnits, isStated, ownNeeds = needs) {
    let restUnits = maxUnits;
    for (const need of ownNeeds) {
      const units = getMin(need.units, restUnits);
      if (units <= 0n) continue;
      if (batch) batch.units -= units;
      need.units -= units;
      restUnits -= units;
      const batchId = batch?.id ?? null;
      taken.push({ ...need, batchId, units, isStated, bag: null });
    }
  }

  for (const { batchId, lineId, kg } of event.statements) {
    const batch = batchesById.get(batchId);
    const units = kg ? toUnits(kg) : sumUnits(needs);
    const named = needs.filter((need) => need.lineId === lineId);
    const ownNeeds = named.length > 0 ? named : needs;
    if (!batch) continue;
    takeLoose(batch, takeBags(batch, units, true, ownNeeds), true, ownNeeds);
  }
  const candidates = listCandidates(batchesById, event);
  for (const isFresh of [true, false]) {
    const tier = candidates.filter(
      ({ roastDate }) => roastDate >= event.freshFrom === isFresh,
    );
    for (const batch of tier) takeBags(batch, sumUnits(needs), false);
    for (const batch of tier) takeLoose(batch, batch.units, false);
  }
  takeLoose(null, sumUnits(needs), false);
  return taken;
}

function putBack(batchesById, { batchId, bag }, units) {
  if (bag) addBagUnits(batchesById.get(batchId), bag, units);
  else if (batchId) batchesById.get(batchId).units += units;
}

/** What stays out after `lines`, or else all, come back: the first weight of each line, batch by batch. */
function keepStock(batchesById, previous, { lines }) {
  if (!lines) return [];
  return [...new Set(previous.map(({ lineId }) => lineId))].flatMap(
    (lineId) => {
      const items = previous.filter((item) => item.lineId === lineId);
      const returnedKg = lines.find((line) => line.lineId === lineId)?.kg ?? 0;
      const getRank = ({ batchId, isStated }) =>
        items.findIndex(
          (item) => item.batchId === batchId && item.isStated === isStated,
        );
      let missingUnits = sumUnits(items) - toUnits(returnedKg);
      return items
        .toSorted((left, right) => getRank(left) - getRank(right))
        .flatMap((item) => {
          const units = getMin(missingUnits, item.units);
          missingUnits -= units;
          const kept = {
            ...item,
            units,
            bag: units === item.units && item.bag,
          };
          putBack(batchesById, kept, -units);
          return units > 0n ? kept : [];
        });
    },
  );
}

function moveBags(batch, { type, bag, kg }) {
  const units = toUnits(kg);
  const stockedUnits = getMin(units, getBagUnits(batch, bag));
  const [bagDelta, looseDelta] = {
    bag: [units, -units],
    unbag: [-stockedUnits, stockedUnits],
    count: [units - getBagUnits(batch, bag), 0n],
    writeOff: [-stockedUnits, stockedUnits - units],
  }[type];
  addBagUnits(batch, bag, bagDelta);
  batch.units += looseDelta;
}

/** Sums `{orderId, lineId, batchId, isStated, units}` items by everything but their weight. */
function sumAllocations(items) {
  const sums = {};
  for (const { orderId, lineId, batchId, isStated, units } of items) {
    const key = `${orderId} ${lineId} ${batchId} ${isStated ? "stated" : "assumed"}`;
    sums[key] = (sums[key] ?? 0n) + units;
  }
  return sums;
}

/**
 * `batches` are the `{id, coffeeId, roastDate, stockedAt, partIds, hasOwnHold}` that are
 * not void, and `events` what happened, with corrections already applied, in order of time.
 */
export function calculateShelf(batches, events) {
  const batchesById = new Map(
    batches.map((batch) => [
      batch.id,
      { hasOwnHold: false, ...batch, units: 0n, bagUnits: {} },
    ]),
  );
  const takenByPack = new Map();
  for (const event of events) {
    const { type, orderId, at } = event;
    const batch = batchesById.get(event.batchId);
    if (orderId) {
      const key = `${orderId} ${event.coffeeId}`;
      const previous = takenByPack.get(key) ?? [];
      for (const item of previous) putBack(batchesById, item, item.units);
      const taken =
        type === "pack"
          ? takeStock(batchesById, event)
          : keepStock(batchesById, previous, event);
      takenByPack.set(
        key,
        taken.map((item) => ({ ...item, orderId })),
      );
    }
    if (!batch) continue;
    if (event.bag) {
      moveBags(batch, event);
      continue;
    }
    if (type === "entry") batch.units += toUnits(event.kg);
    if (type === "writeOff" || type === "mix") batch.units -= toUnits(event.kg);
    if (type === "count" && at >= batch.stockedAt) {
      batch.units = toUnits(event.kg);
    }
    if (type === "hold") batch.hasOwnHold = true;
    if (type === "release") batch.hasOwnHold = false;
  }
  return {
    batches: Object.fromEntries(
      [...batchesById.values()].map((batch) => [
        batch.id,
        {
          units: batch.units,
          bagUnits: dropEmpty(batch.bagUnits),
          isHeld: isHeld(batchesById, batch),
          roastDate: batch.roastDate,
        },
      ]),
    ),
    allocations: sumAllocations([...takenByPack.values()].flat()),
  };
}

function readBatch({ onHandKg, differenceKg, bags, isHeld, roastDate }) {
  const entries = bags.map((bag) => [
    getBagKey(bag),
    toUnits(bag.unitKg) * BigInt(bag.qty),
  ]);
  const baggedUnits = entries.reduce((sum, [, units]) => sum + units, 0n);
  const units = toUnits(onHandKg) - baggedUnits - toUnits(differenceKg);
  return { units, bagUnits: Object.fromEntries(entries), isHeld, roastDate };
}

/** The product's stored batches and orders, in the shape that `calculateShelf` returns. */
export function readShelf(batches, orders) {
  return {
    batches: Object.fromEntries(
      batches
        .filter(({ history }) =>
          history.every(({ event }) => event !== "voided"),
        )
        .map((batch) => [batch.id, readBatch(batch)]),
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
