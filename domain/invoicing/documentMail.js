import { z } from "zod";
import { requireRecord } from "../records/guards.js";
import { emailSchema, idSchema } from "../values/schemas.js";
import { DOCUMENT_KINDS } from "./numbering.js";

/** Stores how a document's last mail went. Only the server runs it, so it has no route. */
export const recordMail = {
  name: "recordMail",
  op: "action",
  input: z.object({
    kind: z.enum(DOCUMENT_KINDS),
    id: idSchema,
    to: emailSchema,
    error: z.string().nullable(),
  }),
  read: (source, { kind, id }) => source.load(kind, [id]),
  apply({ records, input: { kind, id, to, error }, at }) {
    const document = requireRecord(records, kind, id);
    const mailed = { ...document, mail: { to, at, error }, updatedAt: at };
    return { records: { [kind]: [mailed] } };
  },
};

export const hasFailedMail = ({ mail }) => Boolean(mail?.error);
