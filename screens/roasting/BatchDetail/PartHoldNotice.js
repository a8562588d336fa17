import { describeBatch } from "@drumside/domain/shelf/batch.js";
import { listHeldIds } from "@drumside/domain/shelf/holds.js";
import Notice from "../../../components/Notice.js";
import { useRecordSet } from "../../../hooks/useRecords.js";

/** Names the held parts that keep a blend from filling orders. */
export default function PartHoldNotice({ batch }) {
  const records = useRecordSet();
  const names = listHeldIds(batch)
    .filter((id) => id !== batch.id)
    .map((id) => describeBatch(records, id));
  if (names.length === 0) return null;
  return (
    <Notice
      tone="amber"
      message={`It was mixed from coffee that is on hold. It fills no order until you release ${names.join(" and ")}.`}
    />
  );
}
