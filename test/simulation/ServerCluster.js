import { execFile } from "node:child_process";
import { EventEmitter } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { Mutex } from "async-mutex";
import { sql } from "kysely";
import { ensureDatabase } from "../../dev/server/databases.js";
import { openDatabase } from "../../server/database/openDatabase.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createTestDatabase } from "../support/testServer.js";
import {
  confirmNumbering,
  selectDocuments,
} from "./checks/invoiceInvariants.js";

export const SERVER_INDEXES = [0, 1];

const SERVER_APPLICATION_NAME = "drumside-simulation";

export const RESERVED_NUMBER_COUNT = 1000;

const runProgram = promisify(execFile);

/**
 * Two server processes on a database of their own. Emits "write", with a server
 * index, whenever a device's write is forwarded.
 */
export class ServerCluster extends EventEmitter {
  #servers = [];
  #testDatabase;
  #database;
  #backupDirectory;
  #restoreMutex = new Mutex();

  async start() {
    this.#backupDirectory = await mkdtemp(path.join(tmpdir(), "drumside-"));
    this.#testDatabase = await createTestDatabase();
    this.#database = await openDatabase(this.#testDatabase.url);
    await this.#startServers();
  }

  /** Undefined while the server is down, as its port may be another program's. */
  getServerUrl(index) {
    return this.#servers[index]?.url;
  }

  /** Runs `task(database)` on the simulation's own connections. */
  useDatabase(task) {
    return this.#restoreMutex.runExclusive(() => task(this.#database));
  }

  async killAndRestartServer(index) {
    await this.#killServers([index]);
    await this.#startServers([index]);
  }

  cutServerConnections() {
    return this.useDatabase(({ db }) =>
      sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database()
          and application_name = ${SERVER_APPLICATION_NAME}
      `.execute(db),
    );
  }

  createBackup() {
    const options = ["--format=custom", `--file=${this.#getBackupPath()}`];
    return runProgram("pg_dump", [...options, this.#testDatabase.url]);
  }

  /** Resolves to the range of seq values, (fromSeq, toSeq], that was rolled back. */
  async restoreBackup() {
    await this.#killServers();
    const lostRange = await this.#restoreMutex.runExclusive(async () => {
      const { url, drop } = this.#testDatabase;
      const toSeq = await this.#selectSeq();
      this.documentsBeforeRestore = await selectDocuments(this.#database);
      await this.#database.close();
      await drop();
      await ensureDatabase(new URL(url).pathname.slice(1));
      await runProgram("pg_restore", [
        "--no-owner",
        "--no-privileges",
        "--single-transaction",
        `--dbname=${url}`,
        this.#getBackupPath(),
      ]);
      this.#database = await openDatabase(url);
      this.backupCounts = await this.#reserveNumbers();
      await confirmNumbering(this.#database, this.documentsBeforeRestore);
      return { fromSeq: await this.#selectSeq(), toSeq };
    });
    await this.#startServers();
    return lostRange;
  }

  async close() {
    await this.#killServers();
    await this.#database?.close();
    await this.#testDatabase?.drop();
    await rm(this.#backupDirectory, { recursive: true });
  }

  /** As the restore command does. Resolves to the counts that the backup had. */
  async #reserveNumbers() {
    const { db } = this.#database;
    const { numbers } = await db
      .selectFrom("changeCounters")
      .select("numbers")
      .executeTakeFirstOrThrow();
    const { orders = 0, batches = 0 } = numbers;
    const reserved = {
      orders: orders + RESERVED_NUMBER_COUNT,
      batches: batches + RESERVED_NUMBER_COUNT,
    };
    await db.updateTable("changeCounters").set({ numbers: reserved }).execute();
    return { orders, batches };
  }

  #getBackupPath() {
    return path.join(this.#backupDirectory, "backup.dump");
  }

  async #selectSeq() {
    const { seq } = await this.#database.db
      .selectFrom("changeCounters")
      .select("seq")
      .executeTakeFirstOrThrow();
    return seq;
  }

  #startServers(indexes = SERVER_INDEXES) {
    return Promise.all(
      indexes.map(async (index) => {
        this.#servers[index] = await startServerProcess({
          databaseUrl: this.#testDatabase.url,
          environment: { PGAPPNAME: SERVER_APPLICATION_NAME },
        });
      }),
    );
  }

  #killServers(indexes = SERVER_INDEXES) {
    return Promise.all(
      indexes.map((index) => {
        const server = this.#servers[index];
        this.#servers[index] = undefined;
        return server?.kill();
      }),
    );
  }
}
