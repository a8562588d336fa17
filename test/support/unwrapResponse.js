import { Refusal } from "@drumside/domain/changes/Refusal.js";

/** Returns the records of an accepted change, or throws its Refusal. */
export function unwrapResponse({ status, body }) {
  if (status !== 200) throw new Refusal(body.code, body.message, { status });
  return body.records;
}
