import { summarizeDraws } from "@drumside/domain/packing/draws.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";

/** The `summarizeDraws` rows of an order after `command`. Throws the command's Refusal. */
export function predictDraws({ engine, roastery }, command, fields) {
  const { orders } = engine.predictChange(command, fields).records;
  const { allocations, packedAt } = orders.find(({ id }) => id === fields.id);
  if (!packedAt) return [];
  return summarizeDraws(engine.getRecords(), allocations, {
    date: getZonedDate(packedAt, roastery),
    roastery,
  });
}
