import { Refusal } from "../changes/Refusal.js";
import { getDayStart } from "../reports/getDayStart.js";
import { assertNotInFuture } from "../shelf/batchSchemas.js";
import {
  findLatestTime,
  getEarlierTime,
  getZonedDate,
  getZonedNoon,
  shiftDate,
  shiftTime,
} from "../values/dates.js";

// A roast's `timing` is `{roastDate, roastedAt, roastedAfter, roastedBefore}`.
// The two bounds are null if `roastedAt` is known. Otherwise it is assumed, and
// the roast can have happened at any time between them.

/** The date on which `load` was started, or null. */
export const getStartDate = (load, roastery) =>
  load?.startedAt ? getZonedDate(load.startedAt, roastery) : null;

/** The planned date of a `load` that is late and was never started, or null. */
export const getOverdueDate = (load, today) =>
  load && !load.startedAt && load.roastDate < today ? load.roastDate : null;

/** The input's date, or else the planned date unless the roast came before that. */
function chooseRoastDate({ roastDate, roastedAt }, load, { at, roastery }) {
  if (roastDate) return roastDate;
  if (roastedAt) return getZonedDate(roastedAt, roastery);
  const latestDate = getZonedDate(load?.startedAt ?? at, roastery);
  return getEarlierTime(load?.roastDate ?? latestDate, latestDate);
}

function findKnownTime(input, roastDate, load, { at, roastery }) {
  const { roastedAt } = input;
  if (roastedAt && getZonedDate(roastedAt, roastery) !== roastDate) {
    throw new Refusal("invalid_input", "The roast's time must be on its date");
  }
  if (roastedAt) return getEarlierTime(roastedAt, at);
  const startDate = getStartDate(load, roastery);
  const isStarted = startDate && startDate === (input.roastDate ?? startDate);
  return isStarted && load.startedAt <= at ? load.startedAt : null;
}

/** `timing` within the bounds that `input` gives, and not after `at`. */
function narrowTiming(timing, input, at) {
  const {
    roastedAfter = timing.roastedAfter,
    roastedBefore = timing.roastedBefore,
  } = input;
  const earliestAt = roastedAfter && shiftTime(roastedAfter, 1);
  const latestAt = roastedBefore && shiftTime(roastedBefore, -1);
  const roastedAt = getEarlierTime(
    findLatestTime([timing.roastedAt, earliestAt]),
    getEarlierTime(latestAt ?? at, at),
  );
  return {
    roastDate: timing.roastDate,
    roastedAt,
    roastedAfter,
    roastedBefore,
  };
}

/** The time of recording, or noon of an earlier date that the user gave. */
function assumeTiming(input, roastDate, { at, roastery }) {
  const isBackdated = input.roastDate < getZonedDate(at, roastery);
  return {
    roastDate,
    roastedAt: isBackdated ? getZonedNoon(roastDate, roastery) : at,
    roastedAfter: shiftTime(getDayStart(roastDate, roastery), -1),
    roastedBefore: isBackdated
      ? getDayStart(shiftDate(roastDate, 1), roastery)
      : shiftTime(at, 1),
  };
}

/** The timing of a roast of `load`, if it has one, that is recorded at `context.at`. */
export function getRoastTiming(input, load, context) {
  const roastDate = chooseRoastDate(input, load, context);
  assertNotInFuture(roastDate, context);
  const roastedAt = findKnownTime(input, roastDate, load, context);
  return roastedAt
    ? { roastDate, roastedAt, roastedAfter: null, roastedBefore: null }
    : narrowTiming(assumeTiming(input, roastDate, context), input, context.at);
}

/** The `{roastedAfter, roastedBefore}` that `batch` had before any answer narrowed them. */
export function getUnansweredBounds(batch, roastery) {
  const { roastDate, roastedBefore, history } = batch;
  return {
    roastedAfter: shiftTime(getDayStart(roastDate, roastery), -1),
    roastedBefore: getEarlierTime(
      shiftTime(findLatestTime([history[0].at, roastedBefore]), 1),
      getDayStart(shiftDate(roastDate, 1), roastery),
    ),
  };
}

/** The timing of `batch` after the correction `input`, or undefined if that names no time. */
export function getCorrectedTiming(input, batch, context) {
  const { roastDate, roastedAt, roastedAfter, roastedBefore } = input;
  if (roastedAt) return getRoastTiming(input, null, context);
  if (roastDate && roastDate !== batch.roastDate) {
    // A roast happened before it was recorded, unless the new date says otherwise.
    const recordedAt = batch.history[0].at;
    const isEarlier = roastDate <= getZonedDate(recordedAt, context.roastery);
    const at = isEarlier ? recordedAt : context.at;
    return getRoastTiming(input, null, { ...context, at });
  }
  const namesTime = roastDate || roastedAfter || roastedBefore;
  return namesTime && narrowTiming(batch, input, context.at);
}
