import { randomUUID } from "node:crypto";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  DEFAULT_ROASTERY_SETTINGS,
  roasterySettingsSchema,
} from "@drumside/domain/team/roastery.js";
import { createUser, updateUser } from "@drumside/domain/team/user.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { createWriter } from "../changes/createWriter.js";
import { executeWrites } from "../database/batchedStatements.js";
import { buildRecordWrites } from "../records/writeRecords.js";

function findActiveUser(db, email) {
  return db
    .selectFrom("users")
    .select(["id", "roasteryId"])
    .where("email", "=", email.trim().toLowerCase())
    .where("isActive", "=", true)
    .executeTakeFirst();
}

async function assertEmailUnused(db, email) {
  const user = await findActiveUser(db, email);
  if (user) {
    const message = `${email} already belongs to roastery ${user.roasteryId}`;
    throw new Refusal("duplicate", message);
  }
}

async function runUserCommand(database, roasteryId, command, fields) {
  const writer = createWriter(database);
  const [{ status, body }] = await writer.runChanges({ roasteryId }, [
    { command, fields },
  ]);
  if (status !== 200) throw new Refusal(body.code, body.message);
  return body.records.users[0];
}

export async function assertRoasteryExists(db, roasteryId) {
  const roastery =
    idSchema.safeParse(roasteryId).success &&
    (await db
      .selectFrom("roasteries")
      .select("id")
      .where("id", "=", roasteryId)
      .executeTakeFirst());
  if (!roastery) {
    throw new Refusal("not_found", `No roastery has the id ${roasteryId}`);
  }
}

/** Creates a roastery with its first admin, as commit 0. */
export async function createRoastery(database, settings, { email, name }) {
  const roasteryId = randomUUID();
  const roastery = {
    ...parseInput(roasterySettingsSchema, {
      ...DEFAULT_ROASTERY_SETTINGS,
      ...settings,
    }),
    id: roasteryId,
    seq: 0,
  };
  const admin = {
    ...parseInput(createUser.input, {
      email,
      name,
      role: "admin",
      isActive: true,
    }),
    id: randomUUID(),
    roasteryId,
    seq: 0,
  };
  await assertEmailUnused(database.db, admin.email);

  const commitId = randomUUID();
  await database.db.transaction().execute(async (db) => {
    await executeWrites(db, [
      ...buildRecordWrites(database.tables.roasteries, roasteryId, [roastery]),
      ...buildRecordWrites(database.tables.users, roasteryId, [admin]),
    ]);
    await db
      .insertInto("changeCounters")
      .values({ roasteryId, seq: 0, commitId })
      .execute();
    await db
      .insertInto("commits")
      .values({ roasteryId, seq: 0, id: commitId, kinds: [] })
      .execute();
  });
  return { roastery, admin };
}

/** Adds a user, or reactivates the roastery's user with that address. */
export async function addUser(database, roasteryId, { email, name, role }) {
  await assertRoasteryExists(database.db, roasteryId);
  await assertEmailUnused(database.db, email);
  const deactivated = await database.db
    .selectFrom("users")
    .select("id")
    .where("roasteryId", "=", roasteryId)
    .where("email", "=", email.trim().toLowerCase())
    .executeTakeFirst();
  return deactivated
    ? runUserCommand(database, roasteryId, updateUser, {
        id: deactivated.id,
        name,
        role,
        isActive: true,
      })
    : runUserCommand(database, roasteryId, createUser, { email, name, role });
}

export async function deactivateUser(database, email) {
  const user = await findActiveUser(database.db, email);
  if (!user) {
    throw new Refusal("not_found", `No active user has the address ${email}`);
  }
  await runUserCommand(database, user.roasteryId, updateUser, {
    id: user.id,
    isActive: false,
  });
}
