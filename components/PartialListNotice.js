import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import { useIsOffline } from "../hooks/useWorkspace.js";
import AppText from "./AppText.js";
import Button from "./Button.js";
import Notice from "./Notice.js";

/** For a list whose older records could not be fetched. `noun` is plural. */
export default function PartialListNotice({ noun, onRetry }) {
  const isOffline = useIsOffline();
  const prefix = `This list may be partial: ${noun} older than ${RETENTION_DAYS} days`;
  // The screen's banner already warns of being offline, and it may have several lists.
  if (isOffline) {
    return <AppText variant="secondary">{prefix} need a connection.</AppText>;
  }
  return (
    <>
      <Notice
        tone="amber"
        icon="cloud-offline-outline"
        message={`${prefix} could not be loaded.`}
      />
      <Button label="Try again" variant="text" isCompact onPress={onRetry} />
    </>
  );
}
