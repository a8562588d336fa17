import { INITIAL_NUMBERING } from "@drumside/domain/invoicing/numbering.js";
import { sql } from "kysely";

/** For a restore. It includes roasteries that may have begun invoicing since the backup. */
export function lockNumberings(db) {
  const { invoices, creditNotes } = INITIAL_NUMBERING;
  return sql`
    insert into numberings (roastery_id, id, seq, invoices, credit_notes, restored_at, is_locked)
    select id, id, 0, ${JSON.stringify(invoices)}, ${JSON.stringify(creditNotes)},
      ${new Date().toISOString()}, true
    from roasteries
    on conflict (roastery_id, id)
      do update set restored_at = excluded.restored_at, is_locked = true
  `.execute(db);
}
