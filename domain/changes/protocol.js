export const HEARTBEAT_INTERVAL_MS = 15_000;

/** The request header in which an app names the `SCHEMA_VERSION` that it knows. */
export const SCHEMA_VERSION_HEADER = "drumside-schema-version";

export const SOCKET_CLOSE_TRY_AGAIN = 1013;
export const SOCKET_CLOSE_UNAUTHORIZED = 4401;

export const FAILED_DEPENDENCY_STATUS = 424;

const RETRYABLE_CLIENT_STATUSES = [401, FAILED_DEPENDENCY_STATUS, 429];

/** Whether a response decides its change. Only such responses have a receipt. */
export function isFinalStatus(status) {
  return status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
