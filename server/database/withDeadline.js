import pTimeout from "p-timeout";
import { createUnavailableRefusal } from "./databaseErrors.js";

// Below the app's 15 s request timeout, so the user sees the reason.
const DEADLINE_MS = 10_000;

/** Wraps a request's first query, to report a hung database without delay. */
export function withDeadline(queryPromise) {
  return pTimeout(queryPromise, {
    milliseconds: DEADLINE_MS,
    fallback: () => Promise.reject(createUnavailableRefusal()),
  });
}
