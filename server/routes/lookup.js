import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  describeUnknownCode,
  loadCodeCandidates,
  resolveCode,
} from "@drumside/domain/codes/resolveCode.js";
import { z } from "zod";
import { createRecordSource } from "../records/createRecordSource.js";

const querySchema = z.object({
  code: z.string().trim().min(1, "code is missing"),
});

const config = {
  summary:
    "Find the lot, order, customer, batch, product or contract with a scanned or typed code",
  query: querySchema,
};

export async function registerLookupRoute(app, { database }) {
  app.get("/lookup", { config }, async ({ session, query }) => {
    const { code } = parseInput(querySchema, query);
    const source = createRecordSource(database, session.roasteryId);
    await loadCodeCandidates(source, code);
    const match = resolveCode(source, code);
    if (!match) {
      throw new Refusal("not_found", describeUnknownCode(code), {
        status: 404,
      });
    }
    const { type, kind, record } = match;
    return { type, id: record.id, records: { [kind]: [record] } };
  });
}
