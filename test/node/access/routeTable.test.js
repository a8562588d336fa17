import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, describe, test } from "node:test";
import { COMMANDS } from "@drumside/domain/changes/commands.js";
import { ROLES } from "@drumside/domain/team/user.js";
import { deactivateUser } from "../../../server/admin/accounts.js";
import { getResponseSchema } from "../../../server/openApi/buildOpenApi.js";
import { createTestClient } from "../../support/httpClient.js";
import {
  createRouteCaller,
  findAcceptedInputs,
} from "../../support/routes/acceptedInputs.js";
import {
  copyTemplate,
  createRowReader,
  UUID_PATTERN,
} from "../../support/routes/copyTemplate.js";
import { NEW_ID } from "../../support/routes/inputArbitrary.js";
import {
  buildRouteRequest,
  getAtPath,
  getRouteCommand,
  getRouteName,
  sendRouteRequest,
  setAtPath,
} from "../../support/routes/routeRequests.js";
import { predictStatus } from "../../support/routes/templateRoastery.js";
import { startServerForFile } from "../../support/startServerForFile.js";

const PUBLIC_ROUTE_NAMES = [
  "GET /events",
  "GET /health",
  "GET /openapi.json",
  "POST /analytics",
  "POST /auth/otp",
  "POST /auth/refresh",
  "POST /auth/status",
  "POST /auth/verify",
];

// Every role may call the routes that are not listed.
const ROLES_BY_ROUTE_NAME = {
  "POST /orders/:id/cancel": ["admin", "sales"],
  "POST /delivery-charge": ["admin"],
  "PATCH /roasteries/:id": ["admin"],
  "PATCH /users/:id": ["admin"],
  "POST /invitations": ["admin"],
  "POST /invoice-numbers": ["admin"],
  "GET /unconfirmed-users": ["admin"],
  "POST /users/:id/confirm": ["admin"],
};

const server = await startServerForFile();
const { apiRoutes } = server.app;
const batchRoute = apiRoutes.find(({ url }) => url === "/batch");
const callRoute = createRouteCaller(server);
const readRows = await createRowReader(server.database);
const readRecordRows = await createRowReader(server.database, [
  "receipts",
  "sessions",
]);

const other = await copyTemplate(server, "CONFIDENTIAL");
const signedOutClients = await createSignedOutClients(other);
const otherRows = await readRows(other.id);
const otherIds = new Set(otherRows.join().match(UUID_PATTERN));

async function createSignedOutClients(roastery) {
  const loggedOut = await roastery.createClient();
  await loggedOut.post("/auth/logout");
  const user = await roastery.addUser("admin");
  const deactivated = await roastery.createClient(user);
  await deactivateUser(server.database, user.email);
  return [
    createTestClient(server.url),
    createTestClient(server.url, "made-up"),
    loggedOut,
    deactivated,
  ];
}

/** `sentValue` holds the other roastery's ids that the caller already knew. */
function assertRevealsNothing(response, sentValue = "") {
  const text = JSON.stringify(response.body);
  const leakedIds = (text.match(UUID_PATTERN) ?? []).filter(
    (id) => otherIds.has(id) && !JSON.stringify(sentValue).includes(id),
  );
  assert.deepEqual(leakedIds, []);
  assert.ok(!text.includes(other.marker), text);
}

test("only the sign-in, status and analytics routes are public", () => {
  const names = apiRoutes.filter(({ isPublic }) => isPublic).map(getRouteName);

  assert.deepEqual(names.sort(), PUBLIC_ROUTE_NAMES);
});

test("the route table holds every command", () => {
  assert.deepEqual(apiRoutes.map(getRouteCommand).filter(Boolean), COMMANDS);
});

for (const route of apiRoutes.filter(({ isPublic }) => !isPublic)) {
  describe(getRouteName(route), () => {
    const command = getRouteCommand(route);
    const allowedRoles = ROLES_BY_ROUTE_NAME[getRouteName(route)] ?? ROLES;
    let inputs;
    let idPaths;

    before(async () => {
      ({ inputs, idPaths } = await findAcceptedInputs(route, callRoute));
    });

    test("answers as described, with the caller's records only", async () => {
      for (const input of command ? inputs.slice(0, 1) : inputs) {
        const response = await callRoute(route, (copy) =>
          copy.translate(input),
        );

        assert.equal(response.status, route.status ?? 200);
        if (!route.produces) getResponseSchema(route).parse(response.body);
        assertRevealsNothing(response);
      }
    });

    test("refuses a missing, made-up or revoked token", async () => {
      for (const client of signedOutClients) {
        assert.deepEqual(
          await sendRouteRequest(client, route, other.translate(inputs[0])),
          {
            status: 401,
            body: {
              code: "unauthorized",
              message: "Your session has ended. Sign in again.",
            },
          },
        );
      }
    });

    test(`is open to ${allowedRoles.join(", ")}`, async () => {
      for (const role of allowedRoles) {
        const status = command
          ? await predictStatus(
              command,
              { ...inputs[0], clientId: randomUUID() },
              role,
            )
          : (await callRoute(route, (copy) => copy.translate(inputs[0]), role))
              .status;

        assert.equal(status, route.status ?? 200, role);
      }
    });

    for (const role of ROLES.filter((role) => !allowedRoles.includes(role))) {
      test(`refuses the ${role} role and changes nothing`, async () => {
        const copy = await copyTemplate(server);
        const client = await copy.createClient(await copy.addUser(role));
        const expectedRows = await readRecordRows(copy.id);

        const { status } = await sendRouteRequest(
          client,
          route,
          copy.translate(inputs[0]),
        );

        assert.equal(status, 403);
        assert.deepEqual(await readRecordRows(copy.id), expectedRows);
      });
    }

    test("treats another roastery's id in any field as an unknown id", async () => {
      for (const path of idPaths) {
        const input = inputs.find((candidate) => getAtPath(candidate, path));
        const templateId = getAtPath(input, path);
        const foreignId =
          templateId === NEW_ID
            ? other.records[command?.entity ?? "users"][0].id
            : other.translate(templateId);
        const callWithId = (id) =>
          callRoute(route, (copy) =>
            setAtPath(copy.translate(input), path, id),
          );

        const unknown = await callWithId(randomUUID());
        const foreign = await callWithId(foreignId);

        assert.notEqual(foreign.body.code, "invalid_input");
        assert.deepEqual(
          [path, foreign.status, foreign.body.message],
          [path, unknown.status, unknown.body.message],
        );
        assertRevealsNothing(foreign, foreignId);
      }
      assert.deepEqual(await readRows(other.id), otherRows);
    });

    if (command && route.url.includes(":")) {
      test("answers 404 to another roastery's request in a batch", async () => {
        const changes = inputs.map((input) =>
          buildRouteRequest(route, other.translate(input)),
        );

        const response = await callRoute(batchRoute, () => ({ changes }));

        assert.deepEqual(
          response.body.results.map(({ status }) => status),
          changes.map(() => 404),
        );
        assertRevealsNothing(response, changes);
        assert.deepEqual(await readRows(other.id), otherRows);
      });
    }
  });
}
