/** A mistake in settings or environment; the message says how to correct it. */
export class SetupError extends Error {
  name = "SetupError";
}
