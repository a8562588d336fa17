import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { copyTemplate } from "./copyTemplate.js";
import { createInputArbitrary, NEW_ID } from "./inputArbitrary.js";
import {
  getAtPath,
  getRouteCommand,
  getRouteFields,
  getRouteName,
  sendRouteRequest,
} from "./routeRequests.js";
import { predictStatus, TEMPLATE_MARKER } from "./templateRoastery.js";

const SAMPLES_PER_SEED = 20;
const MAX_SEED = 1500;

const ORDINARY_VALUES = [
  1,
  2,
  10,
  100,
  true,
  false,
  "kg",
  "2026-01-15",
  "2026-01-15T09:00:00Z",
  `${NEW_ID}@roastery.test`,
  `${TEMPLATE_MARKER}-LOT`,
];

function mayHaveWritten(route, response) {
  if (route.method === "GET" || route.produces) return false;
  const results = (route.url === "/batch" && response.body.results) || [
    response,
  ];
  return results.some(({ status }) => status < 300);
}

/**
 * Returns `(route, getFields, role) => response`. Every request meets an
 * unchanged copy of the template, which `getFields(copy)` receives.
 */
export function createRouteCaller(server) {
  let copy = null;
  return async function callRoute(route, getFields, role = "admin") {
    copy ??= await copyTemplate(server);
    const client = await copy.getRoleClient(role);
    const response = await sendRouteRequest(client, route, getFields(copy));
    if (mayHaveWritten(route, response)) copy = null;
    return response;
  };
}

/** Predicates by description: each id field is used, and each kind or name is tried. */
function listGoals(route, idPaths) {
  // Each upload starts a process, and would send the same file for every kind.
  const variantFields = route.consumes ? [] : ["kind", "name"];
  const variantGoals = variantFields.flatMap((field) =>
    (getRouteFields(route)[field]?.options ?? []).map((option) => [
      option,
      (input) => input[field] === option,
    ]),
  );
  return new Map([
    ["any input", () => true],
    ...idPaths.map((path) => [
      path.join("."),
      (input) => getAtPath(input, path),
    ]),
    ...variantGoals,
  ]);
}

async function searchInputs(route, callRoute) {
  const { arbitrary, idPaths } = createInputArbitrary(route, ORDINARY_VALUES);
  const command = getRouteCommand(route);
  const goals = listGoals(route, idPaths);
  const inputs = [];

  async function isAccepted(input) {
    // A public route's input needs a secret, and names no record.
    if (route.isPublic) return true;
    const status = command
      ? await predictStatus(command, { ...input, clientId: randomUUID() })
      : (await callRoute(route, (copy) => copy.translate(input))).status;
    return status < 300;
  }

  for (let seed = 1; seed <= MAX_SEED; seed++) {
    for (const input of fc.sample(arbitrary, {
      seed,
      numRuns: SAMPLES_PER_SEED,
      unbiased: true,
    })) {
      const metGoals = [...goals].filter(([, isMet]) => isMet(input));
      if (metGoals.length === 0 || !(await isAccepted(input))) continue;
      inputs.push(input);
      for (const [description] of metGoals) goals.delete(description);
      if (goals.size === 0) return { inputs, idPaths };
    }
  }
  throw new Error(
    `${getRouteName(route)} accepted no input for: ${[...goals.keys()].join(", ")}. Extend the template or ORDINARY_VALUES.`,
  );
}

// Inputs name the template's records, so they hold for every server.
const resultsByRouteName = new Map();

/**
 * Searches for inputs that the route accepts from the template's admin, so that
 * tests reach its rules and do not stop at validation.
 */
export async function findAcceptedInputs(route, callRoute) {
  const routeName = getRouteName(route);
  if (!resultsByRouteName.has(routeName)) {
    resultsByRouteName.set(routeName, await searchInputs(route, callRoute));
  }
  return resultsByRouteName.get(routeName);
}
