import { z } from "zod";
import {
  getLatestEditTime,
  pickCurrentFields,
  readEditTimes,
} from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { idSchema } from "../values/schemas.js";
import { assertHasOccurred, INTERACTION_FIELDS } from "./logInteraction.js";

function describeCustomer(interaction, records) {
  const customer = records.get("customers", interaction?.customerId);
  return customer ? `with ${customer.name}` : "";
}

export const { update: updateInteraction } = defineRecordCommands({
  name: "Interaction",
  kind: "interactions",
  path: "/interactions",
  fields: INTERACTION_FIELDS,
  defaults: {},
  finalizeRecord(interaction, context, previous) {
    if (interaction.occurredAt !== previous.occurredAt) {
      assertHasOccurred(interaction, context);
    }
    return interaction;
  },
  getLabel: describeCustomer,
});

export const removeInteraction = {
  name: "removeInteraction",
  method: "POST",
  path: "/interactions/:id/remove",
  entity: "interactions",
  op: "action",
  input: z.object({ id: idSchema }),
  read: (source, { id }) =>
    Promise.all([source.load("interactions", [id]), readEditTimes(source, id)]),
  getLatestTime: (records, { id }) => getLatestEditTime(records, id),
  apply(context) {
    const { records, input, at } = context;
    const { id } = input;
    // Its edit times outlive it, so a second removal is not taken for a wrong id.
    const isRemoved =
      !records.get("interactions", id) && getLatestEditTime(records, id);
    if (isRemoved) return {};
    const interaction = requireRecord(records, "interactions", id);
    if (getLatestEditTime(records, id) > at) {
      return { records: { interactions: [interaction] } };
    }
    const { editTimes } = pickCurrentFields(context, id, { isRemoved: true });
    return {
      records: { editTimes: [editTimes] },
      removed: { interactions: [id] },
    };
  },
  describe: ({ input, records }) =>
    `Remove an interaction ${describeCustomer(records.get("interactions", input.id), records)}`.trim(),
};
