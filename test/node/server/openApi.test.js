import assert from "node:assert/strict";
import { test } from "node:test";
import { Validator } from "@seriousme/openapi-schema-validator";
import { createTestClient } from "../../support/httpClient.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();
const { body: document } = await createTestClient(server.url).get(
  "/openapi.json",
);

const getBodySchema = (path) =>
  document.paths[path].post.requestBody.content["application/json"].schema;

test("the served document is valid OpenAPI 3.1", async () => {
  assert.deepEqual(await new Validator().validate(structuredClone(document)), {
    valid: true,
  });
});

test("every route is described, with a summary", () => {
  const summaries = Object.values(document.paths)
    .flatMap(Object.values)
    .map(({ summary }) => summary);

  assert.deepEqual(
    server.app.apiRoutes.filter(
      ({ summary }) => !summary || !summaries.includes(summary),
    ),
    [],
  );
  assert.equal(summaries.length, server.app.apiRoutes.length);
});

test("every path parameter is described", () => {
  for (const [path, operations] of Object.entries(document.paths)) {
    for (const { parameters } of Object.values(operations)) {
      const names = parameters
        .filter((parameter) => parameter.in === "path")
        .map(({ name }) => `{${name}}`);

      assert.deepEqual(names, path.match(/{\w+}/g) ?? [], path);
    }
  }
});

test("an adjustment's required fields and range come from its command", () => {
  const { required, properties } = getBodySchema("/lots/{id}/adjustments");

  assert.deepEqual(required, ["clientId", "deltaKg", "reason"]);
  assert.match(properties.deltaKg.description, /-10,000 and 10,000 kg/);
});

test("an order's lines are described with their limit and fields", () => {
  const { maxItems, items } = getBodySchema("/orders").properties.lines;

  assert.deepEqual(
    [maxItems, items.required],
    [200, ["productId", "qty", "unitPrice"]],
  );
});

test("no two paths differ only in the names of their parameters", () => {
  const templates = Object.keys(document.paths).map((path) =>
    path.replace(/{\w+}/g, "{}"),
  );

  assert.deepEqual(templates, [...new Set(templates)]);
});
