import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  codeRequestSchema,
  codeVerificationSchema,
} from "@drumside/domain/team/signIn.js";
import { matchChange } from "../../../server/changes/matchChange.js";
import { readInvoiceNumbers } from "../../../server/invoicing/readInvoiceNumbers.js";
import { createMemorySource } from "../createMemorySource.js";
import {
  lookUpCode,
  readHistoryPage,
  readOrder,
  readOrderTimes,
} from "./recordQueries.js";
import {
  findBatches,
  readBatchTrace,
  readLotTrace,
  readOrderTrace,
} from "./traces.js";

const UNAUTHORIZED = new Refusal(
  "unauthorized",
  "Your session has ended. Sign in again.",
  { status: 401 },
);

const NOT_FOUND = new Refusal("not_found", "There is nothing at this address", {
  status: 404,
});

const UUID_PATTERN = /[0-9a-f-]{36}/;

/** Returns `handleRequest(request)`, which resolves to `{status, body}`. */
export function createRequestHandler({ roastery, sessions, readPage }) {
  async function runChange(request, user) {
    const change = matchChange(request);
    if (!change) return NOT_FOUND.toResponse(request.body?.clientId);
    const [response] = await roastery.runChanges([change], user);
    return response;
  }

  const publicRoutes = {
    "POST /auth/otp"({ body }) {
      sessions.issueSignInCode(parseInput(codeRequestSchema, body).email);
      return {};
    },
    "POST /auth/status": ({ body }) => sessions.readAccountStatus(body),
    "POST /auth/verify": ({ body }) =>
      sessions.verifySignInCode(parseInput(codeVerificationSchema, body)),
  };

  const routes = {
    ...publicRoutes,
    "POST /auth/logout"({ token }) {
      sessions.endSession(token);
      return {};
    },
    "POST /analytics": () => ({}),
    "GET /sync": ({ user, query }) => readPage(user, query.since),
    "GET /lookup": ({ query }) => lookUpCode(roastery.records, query.code),
    "GET /customers/:id/orders": (request) =>
      readHistoryPage(roastery.records, "orders", request),
    "GET /customers/:id/interactions": (request) =>
      readHistoryPage(roastery.records, "interactions", request),
    "GET /lots/:id/adjustments": (request) =>
      readHistoryPage(roastery.records, "adjustments", request),
    "GET /orders/:id": ({ id }) => readOrder(roastery.records, id),
    "GET /order-times": ({ query }) =>
      readOrderTimes(roastery.records, query.before),
    "GET /lots/:id/trace": ({ id }) => readLotTrace(roastery.records, id),
    "GET /batches": ({ query }) => findBatches(roastery.records, query),
    "GET /batches/:id/trace": ({ id }) => readBatchTrace(roastery.records, id),
    "GET /orders/:id/trace": ({ id }) => readOrderTrace(roastery.records, id),
    "GET /invoice-numbers": () =>
      readInvoiceNumbers(createMemorySource(roastery.records), roastery.id),
    "POST /batch": async ({ user, body }) => ({
      results: await Promise.all(
        body.changes.map((request) => runChange(request, user)),
      ),
    }),
  };

  return async function handleRequest(request) {
    const { method, path, token } = request;
    const routeName = `${method} ${path.replace(UUID_PATTERN, ":id")}`;
    const user = sessions.findUser(token);
    if (!user && !publicRoutes[routeName]) return UNAUTHORIZED.toResponse();
    if (!routes[routeName]) return runChange(request, user);
    try {
      const id = path.match(UUID_PATTERN)?.[0];
      const body = await routes[routeName]({ ...request, user, id });
      return { status: 200, body };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return error.toResponse();
    }
  };
}
