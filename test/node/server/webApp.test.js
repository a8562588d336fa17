import assert from "node:assert/strict";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { createTestClient } from "../../support/httpClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";

const CONTENT_HASH = "0123456789abcdef".repeat(2);

const directory = await mkdtemp(path.join(tmpdir(), "drumside-web-"));
after(() => rm(directory, { recursive: true }));
await mkdir(path.join(directory, "dist"));
for (const fileName of [
  "secret.txt",
  "dist/index.html",
  `dist/index-${CONTENT_HASH}.js`,
]) {
  await writeFile(path.join(directory, fileName), fileName);
}
const { url } = await startServerForFile({
  WEB_ROOT: path.join(directory, "dist"),
});
const client = createTestClient(url);

async function getHeader(urlPath, name) {
  const { headers } = await fetch(url + urlPath, { method: "HEAD" });
  return headers.get(name);
}

test("a link to a screen gets the app's page", async () => {
  assert.deepEqual(await client.get("/app/orders/42"), {
    status: 200,
    body: "dist/index.html",
  });
});

test("the content security policy allows no inline script and no other origin", async () => {
  const policy = await getHeader("/", "content-security-policy");

  assert.deepEqual(
    policy
      .split(";")
      .filter((directive) => !/^[\w-]+ '(self|none)'$/.test(directive)),
    [
      "script-src 'self' 'wasm-unsafe-eval'",
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data:",
    ],
  );
  assert.match(policy, /default-src 'none'.*frame-ancestors 'none'/);
});

test("only a file with a content hash in its name is cached for good", async () => {
  const urlPaths = [
    `/index-${CONTENT_HASH}.js`,
    "/",
    `/app/lots/${CONTENT_HASH}`,
  ];

  const headers = await Promise.all(
    urlPaths.map((urlPath) => getHeader(urlPath, "cache-control")),
  );

  assert.deepEqual(headers, [
    "max-age=31536000, immutable",
    "no-cache",
    "no-cache",
  ]);
});

test("unknown, malformed and escaping paths get a refusal", async () => {
  for (const urlPath of [
    "/none",
    "/%",
    "/%00",
    "/..%2fsecret.txt",
    `/${"x".repeat(5000)}`,
  ]) {
    const { body } = await client.get(urlPath);

    assert.match(body.code, /^(not_found|unreadable)$/, urlPath);
  }
});
