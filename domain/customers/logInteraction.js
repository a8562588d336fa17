import { z } from "zod";
import { MAX_NOTE_LENGTH } from "../limits.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import { assertNotFutureDate } from "../values/assertNotFutureDate.js";
import { getZonedDate } from "../values/dates.js";
import {
  createIdSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";
import { loadCustomer, resolveCustomer } from "./resolveCustomer.js";

export const INTERACTION_TYPES = ["call", "email", "visit", "note"];

export const INTERACTION_FIELDS = {
  type: z.enum(INTERACTION_TYPES, "Choose a type"),
  note: createTextSchema("Note", MAX_NOTE_LENGTH),
  occurredAt: timestampSchema,
};

export function assertHasOccurred({ occurredAt }, context) {
  assertNotFutureDate(getZonedDate(occurredAt, context.roastery), context);
}

export const logInteraction = {
  name: "logInteraction",
  method: "POST",
  path: "/customers/:customerId/interactions",
  entity: "interactions",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    customerId: createIdSchema("Choose a customer"),
    // Makes it a complaint about that batch.
    batchId: createIdSchema("Choose a batch").nullish(),
    ...INTERACTION_FIELDS,
  }),
  read: (source, { id, customerId, batchId }) =>
    Promise.all([
      loadCustomer(source, customerId),
      source.load("interactions", [id]),
      source.load("roastedStock", [batchId]),
    ]),
  apply(context) {
    const { records, input, actor, at } = context;
    const { id: customerId } = resolveCustomer(records, input.customerId);
    assertUnusedId(records, "interactions", input.id);
    assertHasOccurred(input, context);
    const batchId = input.batchId ?? null;
    if (batchId) requireRecord(records, "roastedStock", batchId);
    const interaction = {
      ...input,
      batchId,
      customerId,
      userId: actor.id,
      createdAt: at,
    };
    return { records: { interactions: [interaction] } };
  },
  describe({ input, records }) {
    const customer = records.get("customers", input.customerId);
    const noun = input.batchId ? "complaint" : input.type;
    return `Log ${noun} for ${customer?.name ?? "a new customer"}`;
  },
};
