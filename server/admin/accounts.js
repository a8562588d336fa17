import { randomUUID } from "node:crypto";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { inviteUser } from "@drumside/domain/team/inviteUser.js";
import {
  DEFAULT_ROASTERY_SETTINGS,
  roasterySettingsSchema,
} from "@drumside/domain/team/roastery.js";
import {
  createUser,
  deriveUserId,
  updateUser,
} from "@drumside/domain/team/user.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import {
  confirmUser,
  isUserConfirmed,
  listUnconfirmedUserIds,
} from "../auth/unconfirmedUsers.js";
import { createWriter } from "../changes/createWriter.js";
import { executeWrites } from "../database/batchedStatements.js";
import { buildRecordWrites } from "../records/writeRecords.js";

const normalizeEmail = (email) => email.trim().toLowerCase();

const selectUsers = (db) =>
  db
    .selectFrom("users")
    .select(["id", "roasteryId", "email", "name", "role", "isActive"]);

/** One for each roastery that has the address, or only that of `roasteryId`. */
async function findActiveUsers(db, email, roasteryId) {
  const users = await selectUsers(db)
    .where("email", "=", normalizeEmail(email))
    .where("isActive", "=", true)
    .execute();
  return users.filter((user) => !roasteryId || user.roasteryId === roasteryId);
}

export async function requireActiveUser(db, email, roasteryId) {
  const users = await findActiveUsers(db, email, roasteryId);
  if (users.length === 0) {
    throw new Refusal("not_found", `No active user has the address ${email}`);
  }
  if (users.length > 1) {
    const ids = users.map((user) => user.roasteryId).join(", ");
    const message = `${email} is in several roasteries. Give --roastery with one of ${ids}`;
    throw new Refusal("invalid_input", message);
  }
  return users[0];
}

export async function listActiveUsers(db, roasteryId) {
  const unconfirmedIds = await listUnconfirmedUserIds(db, roasteryId);
  const users = await selectUsers(db)
    .where("roasteryId", "=", roasteryId)
    .where("isActive", "=", true)
    .orderBy("email")
    .execute();
  return users.map((user) => ({
    ...user,
    isConfirmed: !unconfirmedIds.includes(user.id),
  }));
}

async function assertEmailUnused(db, email) {
  const [user] = await findActiveUsers(db, email);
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

async function findRoastery(db, roasteryId) {
  return (
    idSchema.safeParse(roasteryId).success &&
    (await db
      .selectFrom("roasteries")
      .select("id")
      .where("id", "=", roasteryId)
      .executeTakeFirst())
  );
}

async function chooseRoasteryId(db, requestedId = randomUUID()) {
  const id = idSchema.safeParse(requestedId).data;
  if (!id) throw new Refusal("invalid_input", `${requestedId} is not a UUID`);
  if (await findRoastery(db, id)) {
    throw new Refusal("duplicate", `A roastery already has the id ${id}`);
  }
  return id;
}

export async function assertRoasteryExists(db, roasteryId) {
  if (!(await findRoastery(db, roasteryId))) {
    throw new Refusal("not_found", `No roastery has the id ${roasteryId}`);
  }
}

/** Creates a roastery with its first admin, as commit 0. */
export async function createRoastery(database, settings, { email, name }) {
  const roasteryId = await chooseRoasteryId(database.db, settings.id);
  const roastery = {
    ...parseInput(roasterySettingsSchema, {
      ...DEFAULT_ROASTERY_SETTINGS,
      ...settings,
    }),
    id: roasteryId,
    pastTimeZones: [],
    deliveryCharge: null,
    features: [],
    separateEntryIds: [],
    seq: 0,
  };
  const admin = {
    ...parseInput(createUser.input, {
      email,
      name,
      role: "admin",
      isActive: true,
    }),
    id: deriveUserId(roasteryId, normalizeEmail(email)),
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

/** Adds a user, or reactivates or confirms the roastery's user with that address. */
export async function addUser(database, roasteryId, { email, name, role }) {
  const { db } = database;
  await assertRoasteryExists(db, roasteryId);
  const [existing] = await findActiveUsers(db, email, roasteryId);
  const isWaiting = existing && !(await isUserConfirmed(db, existing));
  if (!isWaiting) await assertEmailUnused(db, email);
  const [command, fields] = isWaiting
    ? [updateUser, { id: existing.id, name, role }]
    : [inviteUser, { email, name, role }];
  const user = await runUserCommand(database, roasteryId, command, fields);
  await confirmUser(db, user);
  return user;
}

export async function deactivateUser(database, email, roasteryId) {
  const user = await requireActiveUser(database.db, email, roasteryId);
  await runUserCommand(database, user.roasteryId, updateUser, {
    id: user.id,
    isActive: false,
  });
}

/**
 * Deactivates the users with `excludedEmails`, then confirms and returns the
 * other waiting users. A mistyped address changes nothing.
 */
export async function confirmTeam(database, roasteryId, excludedEmails = []) {
  const { db } = database;
  await assertRoasteryExists(db, roasteryId);
  const team = await selectUsers(db)
    .where("roasteryId", "=", roasteryId)
    .execute();
  const excludedUsers = excludedEmails.map((email) => {
    const user = team.find((member) => member.email === normalizeEmail(email));
    if (user) return user;
    const message = `${email} is not on this team. Nobody was confirmed.`;
    throw new Refusal("not_found", message);
  });
  for (const { id } of excludedUsers) {
    const fields = { id, isActive: false };
    await runUserCommand(database, roasteryId, updateUser, fields);
  }

  const users = await listActiveUsers(db, roasteryId);
  const waitingUsers = users.filter(({ isConfirmed }) => !isConfirmed);
  for (const user of waitingUsers) await confirmUser(db, user);
  return waitingUsers;
}
