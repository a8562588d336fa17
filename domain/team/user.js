import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { deriveId } from "../values/ids.js";
import { createTextSchema, emailSchema } from "../values/schemas.js";

export const ROLES = ["admin", "sales", "warehouse", "production"];

/** Someone added again after a restore gets the id that their queue is under. */
export const deriveUserId = (roasteryId, email) =>
  deriveId(roasteryId, `user:${email}`);

export function assertAdmin(actor) {
  if (actor.role !== "admin") {
    throw new Refusal("forbidden", "Only an admin can do this", {
      status: 403,
    });
  }
}

const isActiveAdmin = (user) => user.isActive && user.role === "admin";

function assertAdminRemains(records, user) {
  const hasOtherAdmin = records
    .findBy("users", "role", "admin")
    .some((other) => other.isActive && other.id !== user.id);
  if (!hasOtherAdmin) {
    throw new Refusal("last_admin", "A roastery needs at least one admin");
  }
}

export const { create: createUser, update: updateUser } = defineRecordCommands({
  name: "User",
  kind: "users",
  path: "/users",
  fields: {
    name: createTextSchema("Name"),
    role: z.enum(ROLES, `Role must be one of ${ROLES.join(", ")}`),
    isActive: z.boolean(),
  },
  createOnlyFields: { email: emailSchema },
  defaults: { isActive: true },
  readReferences: (source) => source.loadBy("users", "role", ["admin"]),
  finalizeRecord(user, { records, actor, roastery }, previous) {
    assertAdmin(actor);
    // The admin command, whose actor has no id, can close a roastery entirely.
    if (
      actor.id &&
      previous &&
      isActiveAdmin(previous) &&
      !isActiveAdmin(user)
    ) {
      assertAdminRemains(records, user);
    }
    return { ...user, roasteryId: roastery.id };
  },
  getLabel: (user) => user.name,
});
