import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "kysely";
import { createSignInLimits } from "../../../server/auth/signInLimits.js";
import { DEFAULT_POOL_SIZE } from "../../../server/settings.js";
import { countStatuses, sendInParallel } from "../../support/httpClient.js";
import {
  createSignInClient,
  getWrongCode,
} from "../../support/signInClient.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";

const WINDOW_MS = 15 * 60 * 1000;

const environment = {
  TRUST_PROXY: "loopback",
  DATABASE_POOL_SIZE: DEFAULT_POOL_SIZE,
};
const server = await startTestServer(environment);
const secondServer = await startTestServer({
  ...environment,
  DATABASE_URL: server.database.url,
  SMTP_URL: server.inbox.url,
});
after(() => secondServer.close().then(server.close));
const { db, pool } = server.database;
const { codesPerIp, guessesPerIp } = createSignInLimits(pool);
const roastery = await createTestRoastery(server);

const addEmail = async () => (await roastery.addUser("sales")).email;

/** Returns `index => client`, alternating between the two servers. */
function createClientGetter(ipAddress) {
  const clients = [server, secondServer].map(({ url }) =>
    createSignInClient(url, server.inbox, ipAddress),
  );
  return (index = 0) => clients[index % clients.length];
}

test("parallel uses of one code on two servers sign in once", async () => {
  const getClient = createClientGetter();
  const email = await addEmail();
  const code = await getClient().receiveCode(email);

  const responses = await sendInParallel(20, (index) =>
    getClient(index).verifyCode(email, code),
  );

  assert.deepEqual(countStatuses(responses), { 200: 1, 422: 19 });
});

test("parallel guesses on two servers are compared with the code 5 times", async () => {
  const getClient = createClientGetter();
  const email = await addEmail();
  const code = await getClient().receiveCode(email);

  await sendInParallel(40, (index) =>
    getClient(index).verifyCode(email, getWrongCode(code)),
  );

  const stored = await db
    .selectFrom("signInCodes")
    .select("attemptCount")
    .where("email", "=", email)
    .execute();
  assert.deepEqual(stored, [{ attemptCount: 5 }]);
});

for (const [description, getEmail] of [
  ["a known", addEmail],
  ["an unknown", () => "unknown@roastery.test"],
]) {
  test(`parallel requests on two servers get ${description} address 5 codes`, async () => {
    const getClient = createClientGetter();
    const email = await getEmail();

    const responses = await sendInParallel(20, (index) =>
      getClient(index).requestCode(email),
    );

    assert.deepEqual(countStatuses(responses), { 202: 5, 429: 15 });
  });
}

test("an address gets 5 more codes every 15 minutes, up to 20 a day", async () => {
  const getClient = createClientGetter();
  const email = await addEmail();
  const statusCounts = [];

  for (let windowIndex = 0; windowIndex < 5; windowIndex++) {
    statusCounts.push(
      countStatuses(
        await sendInParallel(5, (index) => getClient(index).requestCode(email)),
      ),
    );
    await sql`update rate_limits set expire = expire - ${WINDOW_MS}`.execute(
      db,
    );
  }

  assert.deepEqual(statusCounts, [...Array(4).fill({ 202: 5 }), { 429: 5 }]);
});

test("signing in resets the address's count of codes", async () => {
  const client = createClientGetter()();
  const email = await addEmail();
  await client.signIn(email);

  const responses = await sendInParallel(5, () => client.requestCode(email));

  assert.deepEqual(countStatuses(responses), { 202: 5 });
});

test("a team of 40 behind one IP address signs in at once", async () => {
  const getClient = createClientGetter("198.51.100.1");
  const emails = [];
  while (emails.length < 40) emails.push(await addEmail());

  const responses = await sendInParallel(40, (index) =>
    getClient(index).signIn(emails[index]),
  );

  assert.deepEqual(countStatuses(responses), { 200: 40 });
});

test("one IP address gets 300 codes for different addresses", async () => {
  const getClient = createClientGetter("198.51.100.2");
  await sendInParallel(297, () => codesPerIp.consume("198.51.100.2"));

  const responses = await sendInParallel(10, (index) =>
    getClient(index).requestCode(`person${index}@roastery.test`),
  );

  assert.deepEqual(countStatuses(responses), { 202: 3, 429: 7 });
});

test("completed sign-ins do not count toward the IP address's limit", async () => {
  const client = createClientGetter("198.51.100.3")();
  await sendInParallel(299, () => codesPerIp.consume("198.51.100.3"));
  await client.signIn(await addEmail());

  assert.equal((await client.requestCode(await addEmail())).status, 202);
});

test("one IP address gets 600 guesses for different addresses", async () => {
  const getClient = createClientGetter("198.51.100.4");
  await sendInParallel(597, () => guessesPerIp.consume("198.51.100.4"));

  const responses = await sendInParallel(10, (index) =>
    getClient(index).verifyCode(`guess${index}@roastery.test`, "123456"),
  );

  assert.deepEqual(countStatuses(responses), { 422: 3, 429: 7 });
});
