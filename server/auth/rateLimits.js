import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";
import { withDeadline } from "../database/withDeadline.js";
import { hashSecret } from "./secrets.js";

/** Consumes a point of `limiter` for `key`, or throws a 429 Refusal. */
export async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(
      1,
      Math.ceil(rejection.msBeforeNext / 1000),
    );
    const delay = formatDistanceStrict(retryAfterSeconds * 1000, 0, {
      roundingMethod: "ceil",
    });
    const message = `Too many tries. Try again in ${delay}.`;
    throw new Refusal("rate_limited", message, {
      status: 429,
      retryAfterSeconds,
    });
  }
}

/** The counts are in PostgreSQL, so a limit holds across server processes. */
export function createSharedLimit(
  pool,
  name,
  maxRequestCount,
  windowSeconds = 15 * 60,
) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxRequestCount,
    duration: windowSeconds,
  });
  return {
    consume: (key) => withDeadline(consumePoint(limiter, hashSecret(key))),
    refund: (key) => limiter.reward(hashSecret(key)),
    reset: (key) => limiter.delete(hashSecret(key)),
  };
}

/** The counts are in this process, so the limit costs a request no query. */
export function createProcessLimit(maxRequestsPerMinute) {
  const limiter = new RateLimiterMemory({
    points: maxRequestsPerMinute,
    duration: 60,
  });
  return { consume: (key) => consumePoint(limiter, key) };
}
