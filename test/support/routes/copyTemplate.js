import { gzipSync } from "node:zlib";
import { STORED_KINDS } from "@drumside/domain/records/kinds.js";
import { deriveId } from "@drumside/domain/values/ids.js";
import { sql } from "kysely";
import { runLockedCommit } from "../../../server/changes/runLockedCommit.js";
import { createTestRoastery } from "../testRoastery.js";
import {
  template,
  TEMPLATE_IMPORT_ID,
  TEMPLATE_MARKER,
  TEMPLATE_SNAPSHOT_ID,
} from "./templateRoastery.js";

export const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** A copy of the template in the database, with its own ids and marker. */
export async function copyTemplate(server, marker = "CALLER") {
  const roastery = await createTestRoastery(server);
  const knownIds = {
    [template.id]: roastery.id,
    [template.admin.id]: roastery.admin.id,
  };

  /** Rewrites a JSON value from the template's ids and marker to this copy's. */
  const translate = (value) =>
    JSON.parse(
      JSON.stringify(value)
        .replace(
          UUID_PATTERN,
          (id) => (knownIds[id] ??= deriveId(id, roastery.id)),
        )
        .replaceAll(template.admin.email, roastery.admin.email)
        .replaceAll(TEMPLATE_MARKER, marker),
    );

  const records = translate(
    Object.fromEntries(
      STORED_KINDS.map((kind) => [kind, template.records.list(kind)]),
    ),
  );
  await runLockedCommit(
    server.database,
    { roasteryId: roastery.id },
    (commit) => {
      commit.numbers = template.counter.numbers;
      commit.applyDelta({ records });
    },
  );
  await sql`
    insert into imports (roastery_id, id, seq, kind, added_count, changed_count, journal)
    values (${roastery.id}, ${translate(TEMPLATE_IMPORT_ID)}, 0, 'lots', 0, 0, '{"added": {}, "previous": []}')
  `.execute(server.database.db);
  await sql`
    with snapshot as (
      insert into snapshots
      values (${translate(TEMPLATE_SNAPSHOT_ID)}, ${roastery.id}, 0, 0, gen_random_uuid(), 1, 2)
      returning id
    )
    insert into snapshot_parts
    select id, 1, ${gzipSync(JSON.stringify({ blocks: [{ kind: marker }] }))} from snapshot
  `.execute(server.database.db);
  const clientsByRole = {};
  /** The client of the first user with `role`, who signs in on first use. */
  const getRoleClient = (role) =>
    (clientsByRole[role] ??= roastery.createClient(
      records.users.find((user) => user.role === role),
    ));
  return {
    ...roastery,
    marker,
    records,
    translate,
    getRoleClient,
    client: await getRoleClient("admin"),
  };
}

/** Returns `roasteryId => rows`, from every table that has a roastery_id. */
export async function createRowReader({ db }, excludedTables = []) {
  const tables = (await db.introspection.getTables()).filter(
    ({ name, columns }) =>
      !excludedTables.includes(name) &&
      columns.some((column) => column.name === "roastery_id"),
  );
  return async function readRows(roasteryId) {
    const selections = tables.map(
      ({ name }) =>
        sql`select entry::text from ${sql.raw(name)} entry where roastery_id = ${roasteryId}`,
    );
    const { rows } =
      await sql`${sql.join(selections, sql` union all `)} order by 1`.execute(
        db,
      );
    return rows.map(({ entry }) => entry);
  };
}
