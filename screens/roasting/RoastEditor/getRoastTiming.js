import {
  getCorrectedRoastTime,
  getRoastTime,
} from "@drumside/domain/production/roastTime.js";
import {
  getEquivalentTime,
  listCountsOnDate,
  listTimesAroundCounts,
} from "@drumside/domain/production/sameDayCounts.js";

/**
 * The `{counts, choice, isUndecided, roastedAt}` of the roast in the form. `choice`
 * is the time around `counts` that the user picked, or that a stored time implies.
 */
export function getRoastTiming(
  { inputs, roastDate, roastedAt: answer },
  context,
) {
  const { productionOrder, batch, records, roastery } = context;
  const counts = listCountsOnDate(records, { inputs, roastDate }, roastery);
  const defaultTime = batch
    ? getCorrectedRoastTime(batch, { roastDate }, context)
    : getRoastTime({ roastDate }, context, productionOrder);
  const timing = { counts, isUndecided: false, roastedAt: defaultTime };
  if (counts.length === 0) return timing;

  const defaultChoice = getEquivalentTime(defaultTime, counts);
  if (listTimesAroundCounts(counts).includes(answer)) {
    const roastedAt = answer === defaultChoice ? defaultTime : answer;
    return { ...timing, choice: answer, roastedAt };
  }
  const storedTimes = [batch?.roastedAt, productionOrder?.startedAt];
  return storedTimes.includes(defaultTime)
    ? { ...timing, choice: defaultChoice }
    : { ...timing, isUndecided: true };
}
