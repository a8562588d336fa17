import { SYNCED_KINDS } from "@drumside/domain/records/kinds.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { z } from "zod";

const seqSchema = z.int().nonnegative();

const recordSchema = z.looseObject({ id: idSchema, seq: seqSchema });

const createListsByKindSchema = (itemSchema) =>
  z.partialRecord(z.enum(SYNCED_KINDS), z.array(itemSchema));

const recordsSchema = createListsByKindSchema(recordSchema);
const removedSchema = createListsByKindSchema(idSchema);

const loweredAtSchema = z.iso
  .datetime()
  .optional()
  .describe("The time that the change got, if its `at` was in the future");

export const emptySchema = z.object({});

export const errorSchema = z.object({
  code: z.string(),
  message: z.string().describe("Fit to show to the user"),
  clientId: z.string().optional(),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe("Messages by input path"),
  records: recordsSchema.optional().describe("With 409, the current record"),
  retryAfterSeconds: z.int().positive().optional(),
});

export const readResultSchema = z.looseObject({ records: recordsSchema });

export const changeResultSchema = z.object({
  clientId: idSchema,
  seq: seqSchema,
  baseVersion: z.int().optional().describe("The version that it built on"),
  loweredAt: loweredAtSchema,
  records: recordsSchema,
  removed: removedSchema.optional(),
});

export const batchResultSchema = z.object({
  results: z.array(
    z.object({
      status: z.int().min(200).max(599),
      body: z.union([changeResultSchema, errorSchema]),
    }),
  ),
});

export const pageSchema = z.object({
  cursor: z.string(),
  more: z.boolean().describe("Call /sync again with this cursor"),
  reset: z.boolean().describe("The cursor was unknown: replace all records"),
  seq: seqSchema.optional(),
  schemaVersion: z.int().describe("Rises when a release adds kinds or fields"),
  serverTime: z.iso.datetime(),
  records: recordsSchema,
  removed: removedSchema,
  applied: z
    .array(
      z.object({
        clientId: idSchema,
        seq: seqSchema,
        loweredAt: loweredAtSchema,
      }),
    )
    .describe("The caller's own accepted changes"),
  snapshot: z
    .object({ id: idSchema, currentPartCount: z.int(), partCount: z.int() })
    .optional()
    .describe("Holds this page's records; only with `acceptsSnapshot`"),
});

export const tokensSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  statusKey: z
    .string()
    .describe("For /auth/status, once the session has ended"),
});

export const signInSchema = tokensSchema.partial().extend({
  user: recordSchema.nullable(),
  roastery: recordSchema
    .nullable()
    .describe("Null, with no tokens, without an active workspace"),
  choice: z
    .object({
      code: z.string(),
      roasteries: z.array(
        z.object({
          id: z.string(),
          name: z.string(),
          invitedAt: z.string().nullable(),
        }),
      ),
    })
    .optional()
    .describe("Verify again with this code and one of these ids as roasteryId"),
});
