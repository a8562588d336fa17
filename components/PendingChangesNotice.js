import Notice from "./Notice.js";

/** Warns that a `noun` computed by the server lacks this device's queue. */
export default function PendingChangesNotice({ noun }) {
  return (
    <Notice
      tone="amber"
      message={`Changes that are waiting to sync are not in this ${noun}.`}
    />
  );
}
