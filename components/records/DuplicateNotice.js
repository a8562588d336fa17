import { findLookalike } from "@drumside/domain/records/findLookalike.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { useFormState, useWatch } from "react-hook-form";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useRecords } from "../../hooks/useRecords.js";
import Notice from "../Notice.js";

function describeMatch(kind, { name, code, sku, origin, isArchived }) {
  const noun = `${isArchived ? "an archived" : "a"} ${RECORD_NOUNS[kind]}`;
  const label = name ? `${name} (${code ?? sku})` : `${code} (${origin})`;
  return `You already have ${noun} ${label}. Check that this is a different one.`;
}

/**
 * Warns while the form's `field` reads like that of another record of `kind`.
 * `record` is the one being edited, and `isCandidate` narrows the others.
 */
export default function DuplicateNotice({
  kind,
  field = "name",
  record,
  isCandidate = () => true,
}) {
  const records = useRecords(kind);
  const text = useWatch({ name: field });
  const { isSubmitting, isSubmitSuccessful } = useFormState();
  // Once it is saved, a new record would match itself.
  const isSaved = !record && (isSubmitting || isSubmitSuccessful);
  const match =
    !isSaved &&
    findLookalike(records.filter(isCandidate), { id: record?.id, field, text });
  const message = match && describeMatch(kind, match);
  useAnnouncement(message);
  return message ? <Notice tone="amber" message={message} /> : null;
}
