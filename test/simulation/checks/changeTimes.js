const STOCK_COMMAND_NAMES = ["adjustStock", "countStock"];

/** The latest time that a screen shows for the lot, order or batch of a change. */
export function findLatestSeenTime(records, { name }, { id, lotId }) {
  const lot = STOCK_COMMAND_NAMES.includes(name) && records.get("lots", lotId);
  const adjustments = lot ? records.findBy("adjustments", "lotId", lotId) : [];
  const events = records.get("orders", id)?.history ?? [];
  return [
    ...(lot ? lot.countTimes : []),
    ...adjustments.map(({ createdAt }) => createdAt),
    ...events
      .filter(({ event }) => event !== "reallocated")
      .map(({ at }) => at),
  ]
    .sort()
    .at(-1);
}
