import { z } from "zod";
import { MAX_BATCH_SIZE } from "../limits.js";
import { deriveId } from "../values/ids.js";
import {
  createListSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";
import { countsSchema } from "./numbering.js";
import { parseInput } from "./parseInput.js";
import { Refusal } from "./Refusal.js";

/** The fields that every write accepts besides its command's input. */
export const envelopeSchema = z.object({
  clientId: idSchema.optional(),
  after: createListSchema(idSchema, MAX_BATCH_SIZE).optional(),
  at: timestampSchema.optional(),
  cursor: z.string().nullish(),
  counts: countsSchema
    .optional()
    .describe("After a restore, the counters of the numbers that it had"),
});

/**
 * Returns the envelope with `{command, now, input}`. A change that is not valid
 * has a `refusal` instead of an input, so that it still gets a receipt.
 */
export function parseChange({ command, fields }, { now, createId }) {
  const clientId = idSchema.safeParse(fields.clientId).data ?? createId();
  try {
    const envelope = parseInput(envelopeSchema, fields);
    if (command.requiresClientId && !fields.clientId) {
      throw new Refusal("invalid_input", "clientId is missing");
    }
    const input = parseInput(command.input, fields);
    if (command.op === "create") input.id ??= deriveId(clientId, "record");
    return { after: [], ...envelope, command, clientId, now, input };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {
      command,
      clientId,
      after: [],
      cursor: fields.cursor,
      refusal: error,
    };
  }
}
