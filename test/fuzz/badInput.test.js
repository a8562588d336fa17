import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { isFinalStatus } from "@drumside/domain/changes/protocol.js";
import { MAX_BATCH_SIZE } from "@drumside/domain/limits.js";
import fc from "fast-check";
import { errorSchema } from "../../server/openApi/responseSchemas.js";
import {
  createRouteCaller,
  findAcceptedInputs,
} from "../support/routes/acceptedInputs.js";
import { copyTemplate } from "../support/routes/copyTemplate.js";
import {
  createInputArbitrary,
  NEW_ID,
} from "../support/routes/inputArbitrary.js";
import {
  buildRouteRequest,
  getRouteCommand,
  getRouteFields,
  getRouteName,
  sendRouteRequest,
  setAtPath,
} from "../support/routes/routeRequests.js";
import { startServerForFile } from "../support/startServerForFile.js";

const SEED = Number(process.env.SEED ?? 1);

const HOSTILE_VALUES = [
  ...[undefined, null, true, "", [], [null], {}, { toString: 1, length: 1e9 }],
  ...[0, -1, 1e-7, 2 ** 31, 1e308, "9".repeat(40), "NaN"],
  ...["a\0b", "\ud800", "__proto__", "'; --\\", "x".repeat(2001)],
  ...[
    "2026-02-30",
    "0000-01-01",
    "2026-01-01T25:00:00Z",
    "1900-01-01T00:00:00+23:59",
  ],
];

// Valid at the edge of some field's range. Each field uses those that it accepts.
const EXTREME_VALUES = [
  ...[
    null,
    true,
    false,
    -10_000,
    0,
    0.001,
    1,
    10,
    50,
    99.99,
    9999,
    10_000,
    99_999_999,
    999_999_999,
  ],
  ...[
    "1900-01-01",
    "2026-01-15",
    "2999-12-31",
    "1900-01-01T00:00:00+23:59",
    "2999-12-31T23:59:59-23:59",
  ],
  // U+FDFA expands to 18 characters when it is normalized.
  ...[
    "kg",
    "bag1g",
    "Pacific/Kiritimati",
    "constructor",
    "\u202e\u0301\u0001",
    "\ufdfa".repeat(64),
    "☕".repeat(2000),
  ],
];

const server = await startServerForFile();
const { apiRoutes } = server.app;
const firstCommandRoute = apiRoutes.find(getRouteCommand);
const callRoute = createRouteCaller(server);
const inputsByRoute = new Map();
for (const route of apiRoutes.filter(({ status }) => status !== 101)) {
  inputsByRoute.set(route, (await findAcceptedInputs(route, callRoute)).inputs);
}

function listPaths(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Every `{route, input, path}` where a route takes a value, nested ones included. */
function listTargets(route) {
  const fieldPaths = Object.keys(getRouteFields(route)).map((name) => [name]);
  const targets = inputsByRoute
    .get(route)
    .flatMap((input) =>
      [...fieldPaths, ...listPaths(input)].map((path) => [
        path.join("."),
        { route, input, path },
      ]),
    );
  return [...new Map(targets).values()];
}

/** Keeps a creation from stopping at the code or id that an earlier one took. */
function makeUnique(input) {
  const uniqueFields = ["code", "sku"]
    .filter((name) => input[name])
    .map((name) => [name, randomUUID()]);
  return {
    ...input,
    ...Object.fromEntries(uniqueFields),
    ...(input.id === NEW_ID && { id: randomUUID() }),
  };
}

const replaceValue = (copy, { input, path }, value) =>
  setAtPath(copy.translate(makeUnique(input)), path, value);

function assertHandled({ status, body }, request) {
  const isHandled =
    status < 300 || (status < 500 && errorSchema.safeParse(body).success);
  if (!isHandled) {
    assert.fail(
      `${status} for ${JSON.stringify(request)}: ${JSON.stringify(body)}`,
    );
  }
}

/** Each change gets a response that settles it, and a valid change behind them goes. */
async function assertQueueDrains(client, changes) {
  for (let start = 0; start < changes.length; start += MAX_BATCH_SIZE - 1) {
    const lastChange = {
      method: "POST",
      path: "/customers",
      body: { name: "Deli", code: randomUUID() },
    };
    const batch = [
      ...changes.slice(start, start + MAX_BATCH_SIZE - 1),
      lastChange,
    ];
    const { results } = (await client.post("/batch", { changes: batch })).body;
    results.forEach((result, index) => {
      assertHandled(result, batch[index]);
      assert.ok(
        isFinalStatus(result.status) && result.body.clientId,
        JSON.stringify(result),
      );
    });
    assert.equal(results.at(-1).status, 200);
  }
}

// An unknown cursor holds back its batch by design, until the device has pulled.
// One schema parses every command's envelope, and only its `at` reaches a rule.
function listSkippedFields(route) {
  const isEnvelopeTested =
    getRouteCommand(route) && route !== firstCommandRoute;
  return isEnvelopeTested
    ? ["cursor", "clientId", "after", "counts"]
    : ["cursor"];
}

for (const route of inputsByRoute.keys()) {
  const targets = listTargets(route).filter(
    ({ path }) => !listSkippedFields(route).includes(path[0]),
  );
  if (targets.length === 0) continue;

  test(`${getRouteName(route)} handles each hostile value in each field`, async () => {
    const copy = await copyTemplate(server);
    const inputs = targets.flatMap((target) =>
      HOSTILE_VALUES.map((value) => replaceValue(copy, target, value)),
    );

    if (getRouteCommand(route)) {
      await assertQueueDrains(
        copy.client,
        inputs.map((input) => buildRouteRequest(route, input)),
      );
    } else {
      for (const input of inputs) {
        assertHandled(await sendRouteRequest(copy.client, route, input), input);
      }
    }
  });
}

test("any route handles any JSON value in any field", async () => {
  const copy = await copyTemplate(server);
  const property = fc.asyncProperty(
    fc.constantFrom(...[...inputsByRoute.keys()].flatMap(listTargets)),
    fc.oneof(
      fc.constantFrom(...HOSTILE_VALUES),
      fc.jsonValue({ stringUnit: "binary", maxDepth: 2 }),
    ),
    async (target, value) => {
      const input = replaceValue(copy, target, value);
      assertHandled(await sendRouteRequest(copy.client, target.route, input), [
        getRouteName(target.route),
        input,
      ]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 200, endOnFailure: true });
});

test("valid changes at the edges of their ranges can be stored and read back", async () => {
  const changeArbitraries = apiRoutes
    .filter(getRouteCommand)
    .map((route) =>
      createInputArbitrary(route, EXTREME_VALUES).arbitrary.map((input) =>
        buildRouteRequest(
          route,
          input.id === NEW_ID ? { ...input, id: undefined } : input,
        ),
      ),
    );
  const readRoutes = [...inputsByRoute.keys()].filter(
    ({ method, produces, isPublic }) =>
      !isPublic && (method === "GET" || produces),
  );
  const property = fc.asyncProperty(
    fc.array(fc.oneof(...changeArbitraries), {
      minLength: 200,
      maxLength: 200,
    }),
    async (changes) => {
      const copy = await copyTemplate(server);
      // The changes can deactivate any user of the template.
      const client = await copy.createClient(await copy.addUser("admin"));
      await assertQueueDrains(client, copy.translate(changes));
      for (const route of readRoutes) {
        for (const input of copy.translate(inputsByRoute.get(route))) {
          assertHandled(await sendRouteRequest(client, route, input), [
            getRouteName(route),
            input,
          ]);
        }
      }
    },
  );

  await fc.assert(property, {
    seed: SEED,
    numRuns: 4,
    endOnFailure: true,
    unbiased: true,
  });
});
