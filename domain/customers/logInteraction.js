import { z } from "zod";
import { MAX_NOTE_LENGTH } from "../limits.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";

export const INTERACTION_TYPES = ["call", "email", "visit", "note"];

export const logInteraction = {
  name: "logInteraction",
  method: "POST",
  path: "/customers/:customerId/interactions",
  entity: "interactions",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    customerId: idSchema,
    type: z.enum(INTERACTION_TYPES, "Choose a type"),
    note: createTextSchema("Note", MAX_NOTE_LENGTH),
    occurredAt: timestampSchema,
  }),
  read: (source, { id, customerId }) =>
    Promise.all([
      source.load("customers", [customerId]),
      source.load("interactions", [id]),
    ]),
  apply({ records, input, actor, at }) {
    requireRecord(records, "customers", input.customerId);
    assertUnusedId(records, "interactions", input.id);
    const interaction = { ...input, userId: actor.id, createdAt: at };
    return { records: { interactions: [interaction] } };
  },
  describe({ input, records }) {
    const customer = records.get("customers", input.customerId);
    return `Log ${input.type} for ${customer?.name ?? "a new customer"}`;
  },
};
