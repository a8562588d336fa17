import { COMMANDS } from "@drumside/domain/changes/commands.js";
import { match } from "path-to-regexp";

const matchers = COMMANDS.map((command) => ({
  command,
  matchPath: match(command.path, { decode: false, sensitive: true }),
}));

/** The `{command, fields}` of a batched request, or undefined for no such route. */
export function matchChange({ method, path, body }) {
  for (const { command, matchPath } of matchers) {
    const matched = command.method === method && matchPath(path);
    if (matched) return createChange(command, matched.params, body);
  }
  return undefined;
}

export function createChange(command, params, body) {
  const isObject = typeof body === "object" && !Array.isArray(body);
  return { command, fields: { ...(isObject && body), ...params } };
}
