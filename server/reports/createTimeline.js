import { listBuckets } from "@drumside/domain/reports/buckets.js";
import { getDayStart } from "@drumside/domain/reports/getDayStart.js";
import { getZonedDate, shiftDate } from "@drumside/domain/values/dates.js";
import { sql } from "kysely";

/**
 * The buckets of `period`, and SQL for the index of the bucket that holds a
 * value: -1 before the period, and `buckets.length` after it.
 *
 * The boundaries are not computed with `at time zone`, because PostgreSQL reads
 * some zone names differently from Intl: its "CET" has no daylight saving time.
 */
export function createTimeline(period, roastery) {
  const buckets = listBuckets(period, getZonedDate(Date.now(), roastery));
  const dates = [...buckets.map(({ from }) => from), shiftDate(period.to, 1)];
  const timestamps = dates.map((date) => getDayStart(date, roastery));
  return {
    buckets,
    startsAt: timestamps[0],
    endsBefore: timestamps.at(-1),
    getDateIndex: (column) =>
      sql`width_bucket(${sql.ref(column)}, ${dates}::date[]) - 1`,
    getTimestampIndex: (column) =>
      sql`width_bucket(${sql.ref(column)}, ${timestamps}::timestamptz[]) - 1`,
  };
}

/** Merges each bucket with the row of its `bucketIndex`, or else with `emptyValues`. */
export function fillBuckets({ buckets }, rows, emptyValues) {
  const valuesByIndex = new Map(
    rows.map(({ bucketIndex, ...values }) => [bucketIndex, values]),
  );
  return buckets.map((bucket, index) => ({
    ...bucket,
    ...(valuesByIndex.get(index) ?? emptyValues),
  }));
}
