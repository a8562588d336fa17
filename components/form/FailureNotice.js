import Notice from "../Notice.js";

/** Why the server refused the `change` that a form corrects, if there is one. */
export default function FailureNotice({ change }) {
  if (!change?.error) return null;
  return <Notice tone="amber" message={`Not synced: ${change.error}`} />;
}
