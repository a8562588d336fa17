import Notice from "../../components/Notice.js";
import { useSession } from "../../hooks/useSession.js";

function describeEnding({ isDeactivated, isDatabaseRestored }) {
  if (isDeactivated) {
    return "Your access has ended, and the roastery's records were removed from this device. Changes that had not synced are kept, and sync if you are invited again.";
  }
  if (isDatabaseRestored) {
    return "Drumside was restored from a backup. Changes you saved are kept, and sync when you sign in again. An admin may have to confirm you first.";
  }
  return "Your session has ended. Changes you saved are kept, and sync when you sign in again.";
}

/** Says why the user is at Sign-in, if they did not choose to be. */
export default function SessionNotice({ refusal }) {
  const endedSession = useSession((state) => state.endedSession);
  if (refusal) return <Notice tone="red" message={refusal.message} />;
  return (
    endedSession && (
      <Notice tone="amber" message={describeEnding(endedSession)} />
    )
  );
}
