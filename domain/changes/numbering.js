import { z } from "zod";

/** The kinds that the server numbers, by the name of their counter. */
const NUMBER_SERIES = {
  orders: { kind: "orders", prefix: "SO-", offset: 1000, digitCount: 1 },
  batches: { kind: "roastedStock", prefix: "B-", offset: 0, digitCount: 4 },
};

/** The counts that a change took when a server first accepted it. */
export const countsSchema = z.partialRecord(
  z.enum(Object.keys(NUMBER_SERIES)),
  z.int32().positive(),
);

/** A null `count` gives null: only the server numbers records. */
export function formatNumber(counterName, count) {
  const { prefix, offset, digitCount } = NUMBER_SERIES[counterName];
  if (count === null) return null;
  return prefix + String(offset + count).padStart(digitCount, "0");
}

/** The counts behind the numbers of the records with `ids`. */
export function findCounts(records, ids) {
  const counts = {};
  for (const [counterName, series] of Object.entries(NUMBER_SERIES)) {
    for (const id of ids) {
      const number = records.get(series.kind, id)?.number;
      const count = Number(number?.slice(series.prefix.length)) - series.offset;
      // A number with a suffix, such as SO-1072-2, took no count.
      if (count > 0) counts[counterName] = count;
    }
  }
  return counts;
}

/** Resolves to those of `counts` whose number no record has. */
export async function pickUnusedCounts(source, counts) {
  const unusedCounts = {};
  for (const [counterName, count] of Object.entries(counts)) {
    const { kind } = NUMBER_SERIES[counterName];
    const number = formatNumber(counterName, count);
    const holders = await source.loadBy(kind, "numberKey", [number]);
    if (holders.length === 0) unusedCounts[counterName] = count;
  }
  return unusedCounts;
}
