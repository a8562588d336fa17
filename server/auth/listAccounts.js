import { sql } from "kysely";

/**
 * The users with the address `email` in every roastery, the longest-standing first.
 * `invitedAt` is null for one who was never invited, such as a first admin.
 */
export async function listAccounts(db, email) {
  const { rows } = await sql`
    select users.id, users.roastery_id, users.is_active, roasteries.name as roastery_name,
      edit_times.times ->> 'isActive' as invited_at
    from users
    join roasteries on roasteries.id = users.roastery_id
    left join edit_times
      on (edit_times.roastery_id, edit_times.id) = (users.roastery_id, users.id)
    where users.email = ${email}
    order by invited_at nulls first
  `.execute(db);
  return rows;
}
