import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { MAX_IMPORT_BYTES } from "@drumside/domain/transfer/importLimits.js";
import { createAdminProgram } from "../../../server/admin/createAdminProgram.js";
import { formatImportHelp } from "../../../server/admin/importHelp.js";
import { ImportRunner } from "../../../server/import/ImportRunner.js";
import { createProgressWriter } from "../../../server/import/progress.js";
import { createTransferRoastery, postImport } from "../../support/imports.js";
import { runAdminCommand } from "../../support/runAdminCommand.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const ADMIN_PATH = path.join(
  import.meta.dirname,
  "../../../server/admin/main.js",
);
const LOTS = "Partie,origin,arrivedAt\nL,Kenya,03/04/2026";

const server = await getSharedServer();
const directory = await mkdtemp(path.join(tmpdir(), "drumside-"));
const lotsPath = path.join(directory, "lots.csv");
await writeFile(lotsPath, LOTS);
after(() => rm(directory, { recursive: true }));

const runAdmin = (roastery, commandArguments) =>
  runAdminCommand(server.database.url, [
    ...commandArguments,
    "--roastery",
    roastery.id,
  ]);

test("the admin command imports with a mapping and an answer", async () => {
  const roastery = await createTestRoastery(server);
  const flags = ["--map", "Partie=code", "--answer", "arrivedAt.order=dmy"];
  await runAdmin(roastery, ["import", "lots", lotsPath, ...flags]);
  const [{ code, arrivedAt }] = await roastery.listRecords("lots");
  assert.deepEqual([code, arrivedAt], ["L", "2026-04-03"]);
});

test("the admin command fails with the flags that would settle a file", async (context) => {
  const { mock } = context.mock.method(console, "error", () => {});
  const { exitCode } = process;
  context.after(() => (process.exitCode = exitCode));
  await runAdmin(await createTestRoastery(server), [
    "import",
    "lots",
    lotsPath,
  ]);
  assert.equal(process.exitCode, 1);
  assert.match(
    mock.calls[0].arguments[0],
    /Partie: L: --map Partie=code.*3 April 2026: --answer dateOrder=dmy/s,
  );
});

test("the admin command exports to standard output", async () => {
  const roastery = await createTestRoastery(server);
  await roastery.addLot({ code: "L", origin: "Kenya" });
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [ADMIN_PATH, "export", "lots", "--roastery", roastery.id],
    { env: { ...process.env, DATABASE_URL: server.database.url } },
  );
  assert.match(stdout, /^L,Kenya,/m);
});

test("the admin command's help lists each kind's fields", () => {
  const help = formatImportHelp({ command: createAdminProgram() });
  assert.match(help, /suppliers: name\*, email/);
});

test("the admin command undoes the latest import", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.importFile("customers", "Name\nAlba");
  const output = await runAdmin(roastery, ["undo-import"]);
  assert.equal(output, "Undone: 1 removed, 0 reverted, 0 kept.");
});

test("a file over 20 MB is refused before a process starts", async () => {
  const request = { bytes: Buffer.alloc(MAX_IMPORT_BYTES + 1) };
  await assert.rejects(
    new ImportRunner(null).runImport(request),
    /larger than 20 MB/,
  );
});

test("the route answers an unreadable file with its cause", async () => {
  const { tokens } = await (await createTestRoastery(server)).createClient();
  const { status, body } = await postImport(
    server.url,
    tokens.token,
    "lots",
    Buffer.from("PK\x03\x04damaged"),
  );
  assert.deepEqual([status, body.code], [422, "unreadable_file"]);
});

test("an export holds only the caller's roastery", async () => {
  const [own, other] = [
    await createTestRoastery(server),
    await createTestRoastery(server),
  ];
  await own.addCustomer({ name: "Own Café" });
  await other.addCustomer({ name: "Other Café" });
  const { body } = await (await own.createClient()).get("/exports/customers");
  assert.deepEqual(body.match(/\w+ Café/g), ["Own Café"]);
});

test("a user sees the progress of their own import only", async () => {
  const [own, other] = [
    await createTestRoastery(server),
    await createTestRoastery(server),
  ];
  const writer = createProgressWriter(server.database.db, {
    userId: own.admin.id,
  });
  await writer.saveProgress({ stage: "checking", fraction: 0.5 });
  const fetchStage = async (roastery) =>
    (await (await roastery.createClient()).get("/imports/progress")).body.stage;
  assert.deepEqual(
    [await fetchStage(own), await fetchStage(other)],
    ["checking", "waiting"],
  );
});
