import { useMemo } from "react";
import EmptyState from "../../components/EmptyState.js";
import RecordList from "../../components/RecordList.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useEngine, useWorkspace } from "../../hooks/useWorkspace.js";
import { selectFailedChanges } from "../../store/selectors.js";
import ChangeCard from "./ChangeCard.js";
import SyncSummaryCard from "./SyncSummaryCard.js";

/** Failed changes come first, since only they need the user. */
function listItems(engine, openChanges) {
  const failed = selectFailedChanges({ openChanges });
  const blockedIds = new Set(
    engine.listDependants(failed).map(({ clientId }) => clientId),
  );
  const pending = openChanges
    .filter(({ state }) => state !== "failed")
    .map((change) =>
      blockedIds.has(change.clientId)
        ? { ...change, state: "blocked" }
        : change,
    );
  return [...failed, ...pending].map((change) => ({
    ...change,
    id: change.clientId,
  }));
}

export default function SyncStatusScreen() {
  const engine = useEngine();
  const openChanges = useWorkspace((state) => state.openChanges);
  const items = useMemo(
    () => listItems(engine, openChanges),
    [engine, openChanges],
  );
  return (
    <StackScreen title="Sync status" hasOwnScroll>
      <RecordList
        items={items}
        ItemComponent={ChangeCard}
        header={<SyncSummaryCard />}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="green"
            title="Nothing is waiting"
            message="Everything you saved on this device has reached your team."
          />
        }
      />
    </StackScreen>
  );
}
