import { deriveId } from "@drumside/domain/values/ids.js";

export const deriveRecordId = (roasteryId, kind, naturalKey, attempt = 1) =>
  deriveId(roasteryId, `${kind}:${attempt}:${naturalKey}`);

/**
 * Gives the input of each `{naturalKey, input}` change the id that the same import
 * gives again after a restore, so that the devices' resent changes find the record.
 * A record whose code was edited keeps its id, so the next attempt's id is taken.
 */
export async function assignIds(plan, source, changes) {
  const { roastery, kind } = plan.context;
  let pending = changes.filter(({ naturalKey }) => naturalKey);
  for (let attempt = 1; pending.length > 0; attempt++) {
    for (const { input, naturalKey } of pending) {
      input.id = deriveRecordId(roastery.id, kind, naturalKey, attempt);
    }
    await source.load(
      kind,
      pending.map(({ input }) => input.id),
    );
    pending = pending.filter(({ input }) => source.get(kind, input.id));
  }
}
