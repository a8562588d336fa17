import { randomUUID } from "node:crypto";
import { getCommand } from "@drumside/domain/changes/commands.js";
import { replacePathParameters } from "../../../server/openApi/pathParameters.js";

const UPLOADED_FILE = "name,code\nHarbour Deli,DELI\n";

export const getRouteName = ({ method, url }) => `${method} ${url}`;

export const getRouteCommand = (route) => getCommand(route.operationId);

/** The schemas of a route's path, query and body fields, by name. */
export const getRouteFields = ({ params, query, body }) => ({
  ...params?.shape,
  ...query?.shape,
  ...body?.shape,
});

export const getAtPath = (value, path) =>
  path.reduce((parent, key) => parent?.[key], value);

export function setAtPath(value, path, replacement) {
  const copy = structuredClone(value);
  getAtPath(copy, path.slice(0, -1))[path.at(-1)] = replacement;
  return copy;
}

const formatParameter = (value) =>
  typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);

/** Distributes `fields` over the route's path, query and body. */
export function buildRouteRequest(route, fields) {
  const pickEntries = (schema) =>
    Object.entries({ clientId: randomUUID(), ...fields }).filter(
      ([name, value]) => value !== undefined && schema?.shape[name],
    );
  const path = replacePathParameters(route.url, (name) =>
    encodeURIComponent(formatParameter(fields[name])),
  );
  const query = new URLSearchParams(
    pickEntries(route.query).map(([name, value]) => [
      name,
      formatParameter(value),
    ]),
  );
  return {
    method: route.method,
    path: query.size > 0 ? `${path}?${query}` : path,
    body: route.body && Object.fromEntries(pickEntries(route.body)),
  };
}

export function sendRouteRequest(client, route, fields) {
  const { method, path, body } = buildRouteRequest(route, fields);
  if (!route.consumes) return client.sendRequest(method, path, body);
  return client.sendRawRequest(method, path, {
    headers: { "content-type": route.consumes },
    body: UPLOADED_FILE,
  });
}
