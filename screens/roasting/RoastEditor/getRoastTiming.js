import {
  getAdjacentTime,
  getCountOrder,
  listCountsOnDate,
} from "@drumside/domain/production/countOrder.js";
import {
  getCorrectedRoastTime,
  getRoastTime,
} from "@drumside/domain/production/roastTime.js";

/**
 * The `{counts, countOrder, roastedAt}` of the roast in the form. `countOrder` is
 * null while neither the user nor a stored time has told it.
 */
export function getRoastTiming(
  { inputs, roastDate, countOrder: answer },
  context,
) {
  const { productionOrder, batch, records, roastery } = context;
  const counts = listCountsOnDate(records, { inputs, roastDate }, roastery);
  const defaultTime = batch
    ? getCorrectedRoastTime(batch, { roastDate }, context)
    : getRoastTime({ roastDate }, context, productionOrder);
  if (counts.length === 0)
    return { counts, countOrder: null, roastedAt: defaultTime };

  const defaultOrder = getCountOrder(defaultTime, counts);
  const isStoredTime = [batch?.roastedAt, productionOrder?.startedAt].includes(
    defaultTime,
  );
  const isMoved = answer && answer !== defaultOrder;
  return {
    counts,
    countOrder: answer ?? (isStoredTime ? defaultOrder : null),
    roastedAt: isMoved ? getAdjacentTime(counts, answer) : defaultTime,
  };
}
