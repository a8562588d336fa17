import { createRequire } from "node:module";
import { camelCase } from "change-case";
import { convertSchema } from "./convertSchema.js";
import { replacePathParameters } from "./pathParameters.js";
import {
  emptySchema,
  errorSchema,
  readResultSchema,
} from "./responseSchemas.js";

const { version } = createRequire(import.meta.url)("../package.json");

const DESCRIPTION = `Decimals are strings in responses; requests may also send numbers. Weights are in kg, and they and costs per kg take up to 16 decimals, so that pounds (0.45359237 kg) are exact.

Every write accepts \`clientId\` (a replay returns the first response), \`after\` (the clientIds that it builds on) and \`at\` (when the user made it). Writes with the same \`at\` apply as they arrive.

A lot's \`openingKg\` plus every \`deltaKg\` equals its \`onHandKg\`. A count is true at its \`at\`: its correction has \`countedKg\`, and an earlier change that arrives later is cancelled by a row with \`offsetOfId\`. Those rows depend on the order of arrival, but their sums by reason and \`createdAt\` do not. Only the current stock is checked, so of two writes that together overdraw a lot, the second gets \`negative_stock\`.

A label's code is \`rc:<type>:<code>\`, with the type lot, order, cust or batch. A plain code is tried as a lot, an order and a customer, then as the number of an order or a batch, a product's barcode or SKU, and a contract's reference.

A report counts an order on the day it shipped, a roast on its roast date, an adjustment on the day it was made, and a lot's opening stock on its arrival. Days are the roastery's, and a period includes both ends.`;

const REFUSAL_DESCRIPTION =
  "400 unreadable, 401 no session, 403 role, 404 unknown, 409 version, 413 too large, 422 rule or field, 424 waits for a change in `after`, 429 rate limit, 503 try again";

const describeJson = (schema) => ({
  "application/json": { schema: convertSchema(schema) },
});

const describeFiles = (mediaTypes) =>
  Object.fromEntries([mediaTypes].flat().map((mediaType) => [mediaType, {}]));

// OpenAPI forbids paths that differ only in a parameter's name, as lotId and id.
const normalizePathParameter = (name) => name.replace(/^.+Id$/, "id");

function describeParameters(location, objectSchema = emptySchema) {
  const { properties, required = [] } = convertSchema(objectSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name: location === "path" ? normalizePathParameter(name) : name,
    in: location,
    required: location === "path" || required.includes(name),
    schema,
  }));
}

function describeRequestBody({ body, consumes }) {
  if (consumes) return { required: true, content: describeFiles(consumes) };
  return (
    body && {
      required: !body.safeParse({}).success,
      content: describeJson(body),
    }
  );
}

export const getResponseSchema = ({ status, response }) =>
  response ?? (status === 202 ? emptySchema : readResultSchema);

function describeResponses(route) {
  const { status = 200, produces } = route;
  return {
    [status]: {
      description: "Success",
      content: produces
        ? describeFiles(produces)
        : describeJson(getResponseSchema(route)),
    },
    default: { $ref: "#/components/responses/Refusal" },
  };
}

function describeOperation(route) {
  return {
    operationId: route.operationId ?? camelCase(`${route.method} ${route.url}`),
    summary: route.summary,
    description: route.isAdminOnly ? "For admins only." : undefined,
    tags: [route.url.split("/")[1]],
    security: route.isPublic ? [] : undefined,
    parameters: [
      ...describeParameters("path", route.params),
      ...describeParameters("query", route.query),
    ],
    requestBody: describeRequestBody(route),
    responses: describeResponses(route),
  };
}

/**
 * Builds the OpenAPI document. Each route has `method`, `url` and its config:
 *
 * - `summary`, and `status` unless it is 200
 * - `params`, `query`, `body`, `response`: zod schemas
 * - `consumes`, `produces`: media types of bodies that are not JSON
 * - `isPublic`, `isAdminOnly`: enforced by `addAuthentication`
 */
export function buildOpenApi(routes) {
  const paths = {};
  for (const route of routes) {
    const path = replacePathParameters(
      route.url,
      (name) => `{${normalizePathParameter(name)}}`,
    );
    paths[path] ??= {};
    paths[path][route.method.toLowerCase()] = describeOperation(route);
  }
  return {
    openapi: "3.1.0",
    info: { title: "Drumside", version, description: DESCRIPTION },
    security: [{ bearerToken: [] }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } },
      responses: {
        Refusal: {
          description: REFUSAL_DESCRIPTION,
          content: describeJson(errorSchema),
        },
      },
    },
  };
}
