import { sumDecimals } from "@drumside/domain/values/decimal.js";

/** By kind: `(record, records) =>` a description of what is wrong, or false. */
const INVARIANTS = {
  lots({ id, openingKg, onHandKg }, records) {
    const adjustments = records.findBy("adjustments", "lotId", id);
    const expectedKg = sumDecimals([
      openingKg,
      ...adjustments.map(({ deltaKg }) => deltaKg),
    ]);
    return (
      !expectedKg.eq(onHandKg) &&
      `onHandKg is ${onHandKg}, expected ${expectedKg}`
    );
  },

  orders({ history }) {
    const clientIds = history.flatMap(({ clientId }) => clientId ?? []);
    const isRepeated = new Set(clientIds).size < clientIds.length;
    return isRepeated && "history repeats a clientId";
  },
};

/** Holds for the server's records and for those that a screen shows. */
export function findRecordInconsistency(kind, record, records) {
  const problem = INVARIANTS[kind]?.(record, records);
  return problem ? `${kind} ${record.id}: ${problem}` : undefined;
}
