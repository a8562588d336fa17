import { randomUUID } from "node:crypto";
import { addUser, createRoastery } from "../../server/admin/accounts.js";
import { createSession } from "../../server/auth/sessions.js";
import { createWriter } from "../../server/changes/createWriter.js";
import { selectRecords } from "../../server/records/selectRecords.js";
import { createTestClient } from "./httpClient.js";
import { createRecordFactories } from "./recordFactories.js";
import { unwrapResponse } from "./unwrapResponse.js";

const createEmail = () => `${randomUUID()}@roastery.test`;

/** A new roastery on a test server. Tests that share a server stay isolated. */
export async function createTestRoastery(server, settings = {}) {
  const { admin } = await createRoastery(
    server.database,
    { name: "Test Roasters", currency: "EUR", lowStockKg: "30", ...settings },
    { email: createEmail(), name: "Ada Admin" },
  );
  return openTestRoastery(server, admin);
}

/** The helpers of `createTestRoastery`, for the existing roastery of `admin`. */
export function openTestRoastery({ database, url }, admin) {
  const { roasteryId } = admin;
  const author = { roasteryId, userId: admin.id };
  const writer = createWriter(database);

  async function runCommand(command, fields) {
    const change = { command, fields: { clientId: randomUUID(), ...fields } };
    const [response] = await writer.runChanges(author, [change]);
    return unwrapResponse(response);
  }

  const listRecords = (kind) =>
    selectRecords(database.db, database.tables[kind], roasteryId);

  return {
    id: roasteryId,
    admin,
    ...createRecordFactories(runCommand),
    listRecords,
    getRecord: async (kind, id) =>
      (await listRecords(kind)).find((record) => record.id === id),
    addUser: (role, name = "Tom Teammate") =>
      addUser(database, roasteryId, { email: createEmail(), name, role }),

    /** An HTTP client with a new session of `user`. */
    async createClient(user = admin) {
      const tokens = await createSession(database.db, user);
      return { ...createTestClient(url, tokens.token), tokens };
    },
  };
}
