import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  findLastConfirmedOrder,
  isRepeatable,
} from "@drumside/domain/orders/repeatOrder.js";
import {
  getRetentionCutoff,
  RETENTION_DAYS,
} from "@drumside/domain/records/retention.js";
import { useApi, useEngine, useIsOffline } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";

const OFFLINE_REASON = `Orders older than ${RETENTION_DAYS} days need a connection`;

/** Returns `loadLastOrder(customer)`, which rejects with a Refusal if there is none. */
export function useLastOrderLoader() {
  const api = useApi();
  const engine = useEngine();
  const isOffline = useIsOffline();

  async function cachePagesUntilConfirmed(parentId, before) {
    const { records, nextBefore } = await api.fetchHistoryPage({
      kind: "orders",
      parentId,
      before,
    });
    await engine.cacheRecords(records);
    const hasConfirmed = records.orders
      .flatMap(({ id }) => engine.getRecords().get("orders", id) ?? [])
      .some(isRepeatable);
    if (!hasConfirmed && nextBefore) {
      await cachePagesUntilConfirmed(parentId, nextBefore);
    }
  }

  return async function loadLastOrder({ id, name }) {
    const cached = findLastConfirmedOrder(engine.getRecords(), id);
    // The cache is complete only from the cutoff on.
    const cutoff = getRetentionCutoff(Date.parse(engine.getServerTime()));
    if (cached?.createdAt >= cutoff) return cached;

    if (isOffline) {
      if (!cached) {
        throw new Refusal(
          "offline",
          `${name} has no recent order. ${OFFLINE_REASON}.`,
        );
      }
      showToast(`${OFFLINE_REASON}, so there may be a later one.`);
      return cached;
    }
    await cachePagesUntilConfirmed(id, null);
    const order = findLastConfirmedOrder(engine.getRecords(), id);
    if (!order) {
      throw new Refusal(
        "not_found",
        `${name} has no confirmed order to repeat`,
      );
    }
    return order;
  };
}
