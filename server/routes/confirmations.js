import { requireRecord } from "@drumside/domain/records/guards.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { z } from "zod";
import {
  confirmUser,
  listUnconfirmedUserIds,
} from "../auth/unconfirmedUsers.js";
import { emptySchema } from "../openApi/responseSchemas.js";
import { createRecordSource } from "../records/createRecordSource.js";

const LIST_CONFIG = {
  summary: "List the users who have not been confirmed since a restore",
  response: z.object({ userIds: z.array(idSchema) }),
  isAdminOnly: true,
};
const CONFIRM_CONFIG = {
  summary: "Let a user sign in again after a restore",
  params: z.object({ id: idSchema }),
  response: emptySchema,
  isAdminOnly: true,
};

// Not a queued command: a device would send that again after the next restore.
export async function registerConfirmationRoutes(app, { database }) {
  const { db } = database;

  app.get("/unconfirmed-users", { config: LIST_CONFIG }, async (request) => ({
    userIds: await listUnconfirmedUserIds(db, request.session.roasteryId),
  }));

  app.post(
    "/users/:id/confirm",
    { config: CONFIRM_CONFIG },
    async (request) => {
      const id = idSchema.safeParse(request.params.id).data;
      const source = createRecordSource(database, request.session.roasteryId);
      await source.load("users", [id]);
      await confirmUser(db, requireRecord(source, "users", id));
      return {};
    },
  );
}
