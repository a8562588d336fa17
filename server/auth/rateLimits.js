import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { hashSecret } from "./secrets.js";

const WINDOW_SECONDS = 15 * 60;

/** Consumes a point of `limiter` for `key`, or throws a 429 Refusal. */
export async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const delay = minutes > 1 ? `${minutes} minutes` : "a minute";
    throw new Refusal(
      "rate_limited",
      `Too many tries. Try again in ${delay}.`,
      {
        status: 429,
        retryAfterSeconds,
      },
    );
  }
}

/** The counts are in PostgreSQL, so a limit holds across server processes. */
export function createSharedLimit(pool, name, maxRequestCount) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxRequestCount,
    duration: WINDOW_SECONDS,
  });
  return {
    consume: (key) => consumePoint(limiter, hashSecret(key)),
    reset: (key) => limiter.delete(hashSecret(key)),
  };
}
