import Notice from "../../components/Notice.js";
import { useIsOffline } from "../../hooks/useWorkspace.js";

export default function ConnectionNotice({ activity }) {
  if (!useIsOffline()) return null;
  return (
    <Notice
      tone="amber"
      message={`${activity} needs a connection. Try again when you are back online.`}
    />
  );
}
