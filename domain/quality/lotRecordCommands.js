import { z } from "zod";
import { requireRecord } from "../records/guards.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { assertNotFutureDate } from "../values/assertNotFutureDate.js";
import { createDateSchema, createIdSchema } from "../values/schemas.js";

/** `defineRecordCommands` for a dated, archivable record about one lot. */
export function defineLotRecordCommands({
  fields,
  defaults,
  finalizeRecord,
  ...definition
}) {
  return defineRecordCommands({
    ...definition,
    fields: {
      lotId: createIdSchema("Choose a lot"),
      date: createDateSchema("Date"),
      ...fields,
      isArchived: z.boolean(),
    },
    defaults: { ...defaults, isArchived: false },
    // A PATCH of an unknown record has no lotId.
    readReferences: (source, { lotId }) =>
      source.load("lots", lotId ? [lotId] : []),
    finalizeRecord(record, context, previous) {
      requireRecord(context.records, "lots", record.lotId);
      if (record.date !== previous?.date) {
        assertNotFutureDate(record.date, context);
      }
      return finalizeRecord(record, context, previous);
    },
    getLabel: ({ lotId }, records) =>
      `of ${records.get("lots", lotId)?.code ?? "a new lot"}`,
  });
}
