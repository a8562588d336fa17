import { Refusal } from "@drumside/domain/changes/Refusal.js";

/** The code of a Refusal that leaves a row out at the user's request. */
export const SKIPPED_CODE = "skipped";

export function throwRefusal(message, code = "invalid_input") {
  throw new Refusal(code, message);
}

/** Returns `run()`, or `handleRefusal(refusal)` if that throws a Refusal. */
export function catchRefusal(run, handleRefusal) {
  try {
    return run();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return handleRefusal(error);
  }
}

/** Maps every item before it throws, so that one pass finds every question. */
export function readEach(items, read) {
  let firstRefusal;
  const results = items.map((item) =>
    catchRefusal(
      () => read(item),
      (refusal) => {
        refusal.details.rowNumber ??= item.rowNumber;
        firstRefusal ??= refusal;
      },
    ),
  );
  if (firstRefusal) throw firstRefusal;
  return results;
}
