import { z } from "zod";

const seqSchema = z.int().nonnegative();

// `range` is present only between the pages of one range of commits.
const cursorSchema = z.object({
  seq: seqSchema,
  commitId: z.guid(),
  range: z
    .object({
      fromSeq: seqSchema.nullable(),
      positions: z.record(
        z.string(),
        z.object({
          seq: seqSchema,
          retentionKey: z
            .string()
            .regex(/^[\w:.-]+$/)
            .optional(),
          id: z.guid(),
        }),
      ),
    })
    .optional(),
});

export function encodeCursor({ seq, commitId, range }) {
  const json = JSON.stringify({ seq, commitId, range });
  return Buffer.from(json).toString("base64url");
}

/** Returns null for text that this server did not issue. */
export function decodeCursor(text) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, "base64url")));
  } catch {
    return null;
  }
}
