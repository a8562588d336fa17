import { COMMANDS } from "@drumside/domain/changes/commands.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { MAX_BATCH_SIZE } from "@drumside/domain/limits.js";
import { z } from "zod";
import { createChange, matchChange } from "../changes/matchChange.js";
import { createNotFoundRefusal, translateError } from "../http/errors.js";

const batchSchema = z.object({
  changes: z.array(
    z.object({
      method: z.string(),
      path: z.string(),
      body: z.unknown().optional(),
    }),
  ),
});

// These statuses concern the whole request and not one of its changes.
const REQUEST_STATUSES = [401, 503];

export async function registerChangeRoutes(app, { writer }) {
  /** If the shared transaction fails, isolates the change that caused it. */
  async function runChanges(request, changes) {
    try {
      return await writer.runChanges(request.session, changes);
    } catch (error) {
      const refusal = translateError(error, request.log);
      if (REQUEST_STATUSES.includes(refusal.status)) throw refusal;
      if (changes.length <= 1) {
        return changes.map(({ fields }) => refusal.toResponse(fields.clientId));
      }
      const middle = Math.ceil(changes.length / 2);
      return [
        ...(await runChanges(request, changes.slice(0, middle))),
        ...(await runChanges(request, changes.slice(middle))),
      ];
    }
  }

  for (const command of COMMANDS) {
    app.route({
      method: command.method,
      url: command.path,
      async handler(request, reply) {
        const change = createChange(command, request.params, request.body);
        const [{ status, body }] = await runChanges(request, [change]);
        return reply.code(status).send(body);
      },
    });
  }

  app.post("/batch", async (request) => {
    if (request.body?.changes?.length > MAX_BATCH_SIZE) {
      const message = `A batch can have up to ${MAX_BATCH_SIZE} changes`;
      throw new Refusal("too_large", message, { status: 413 });
    }
    const requests = parseInput(batchSchema, request.body).changes;
    const changes = requests.map(matchChange);
    const responses = await runChanges(request, changes.filter(Boolean));
    const results = requests.map(({ body }, index) =>
      changes[index]
        ? responses.shift()
        : createNotFoundRefusal().toResponse(body?.clientId),
    );
    return { results };
  });
}
