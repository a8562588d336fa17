import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import { useIsOffline } from "../hooks/useWorkspace.js";
import Button from "./Button.js";
import Notice from "./Notice.js";

/** For a list whose older records could not be fetched. `noun` is plural. */
export default function PartialListNotice({ noun, onRetry }) {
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
