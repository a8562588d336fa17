import { getTimeAfter } from "../values/dates.js";

/**
 * The time of a change that is made at the clock time `now`. It follows all that
 * `records` hold about its subject, even if a clock was wrong or was set back.
 */
export const getCurrentTime = (command, { records, input, now }) =>
  getTimeAfter(command.getLatestTime?.(records, input), now);
