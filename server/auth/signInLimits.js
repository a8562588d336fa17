import { createSharedLimit } from "./rateLimits.js";

const DAY_SECONDS = 24 * 60 * 60;

export function createSignInLimits(pool) {
  const emailLimits = [
    createSharedLimit(pool, "codes-email", 5),
    // Caps a slow guessing attack at 100 of the million codes a day.
    createSharedLimit(pool, "codes-email-daily", 20, DAY_SECONDS),
  ];
  return {
    // A whole team can share one IP address.
    codesPerIp: createSharedLimit(pool, "codes-ip", 300),
    guessesPerIp: createSharedLimit(pool, "guesses-ip", 600),
    codesPerEmail: {
      async consume(email) {
        for (const limit of emailLimits) await limit.consume(email);
      },
      reset: (email) =>
        Promise.all(emailLimits.map((limit) => limit.reset(email))),
    },
  };
}
