import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import { ActivityIndicator } from "react-native";
import { useIsOffline } from "../hooks/useWorkspace.js";
import { colors } from "../theme/index.js";
import Button from "./Button.js";
import Notice from "./Notice.js";

function PartialNotice({ noun, onRetry }) {
  const isOffline = useIsOffline();
  const reason = isOffline ? "need a connection" : "could not be loaded";
  return (
    <>
      <Notice
        tone="amber"
        icon="cloud-offline-outline"
        message={`This list may be partial: ${noun} older than ${RETENTION_DAYS} days ${reason}.`}
      />
      {!isOffline && (
        <Button label="Try again" variant="text" isCompact onPress={onRetry} />
      )}
    </>
  );
}

/** The end of a list. `history` comes from useOlderRecords; `noun` is plural. */
export default function OlderRecordsFooter({ history, noun }) {
  const { records, hasOlder, isLoading, isPartial } = history;
  return (
    <>
      {isLoading && records.length === 0 && (
        <ActivityIndicator color={colors.primary} aria-label="Loading" />
      )}
      {hasOlder && (
        <Button
          label="Show older"
          variant="text"
          isCompact
          isBusy={isLoading}
          onPress={history.showOlder}
        />
      )}
      {isPartial && <PartialNotice noun={noun} onRetry={history.retryFetch} />}
    </>
  );
}
