import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import DetailList from "../../components/DetailList.js";
import Notice from "../../components/Notice.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useEngine, useWorkspace } from "../../hooks/useWorkspace.js";
import {
  selectFailedCount,
  selectPendingCount,
} from "../../store/selectors.js";

function describeConnection({ error, isLive }) {
  if (error) return "Offline";
  return isLive ? "Live" : "Checks every minute";
}

export default function SyncSummaryCard() {
  const engine = useEngine();
  const { formatTimestamp } = useFormat();
  const status = useWorkspace((state) => state.status);
  const pendingCount = useWorkspace(selectPendingCount);
  const failedCount = useWorkspace(selectFailedCount);
  return (
    <Card title={formatCount(pendingCount, "pending change")}>
      <DetailList
        details={{
          "Last synced": formatTimestamp(status.lastSyncAt),
          Connection: describeConnection(status),
          Failed: failedCount > 0 && formatCount(failedCount, "change"),
        }}
      />
      {status.error && (
        <Notice
          tone="amber"
          message={`${status.error.message} Your changes are kept, and Drumside keeps trying.`}
        />
      )}
      {status.storageError && (
        <Notice tone="red" message={status.storageError} />
      )}
      {status.unreadableChangeCount > 0 && (
        <Notice
          tone="red"
          message={`${formatCount(status.unreadableChangeCount, "saved change")} on this device cannot be read. Update Drumside, or enter the work again.`}
        />
      )}
      <Button
        label={status.error ? "Retry now" : "Sync now"}
        icon="sync"
        variant="secondary"
        onPress={engine.reconnect}
      />
    </Card>
  );
}
