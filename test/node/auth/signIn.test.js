import assert from "node:assert/strict";
import { test } from "node:test";
import { inviteUser } from "@drumside/domain/team/inviteUser.js";
import { sql } from "kysely";
import { addUser, deactivateUser } from "../../../server/admin/accounts.js";
import { createTestClient, sendInParallel } from "../../support/httpClient.js";
import {
  createSignInClient,
  getWrongCode,
} from "../../support/signInClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await startServerForFile();
const { db } = server.database;
const roastery = await createTestRoastery(server);
const { requestCode, receiveCode, verifyCode, signIn } = createSignInClient(
  server.url,
  server.inbox,
);

const addEmail = async () => (await roastery.addUser("sales")).email;

const ageCode = (email, interval) =>
  sql`update sign_in_codes set expires_at = expires_at - ${interval}::interval where email = ${email}`.execute(
    db,
  );

test("the mailed code returns the user, the roastery and a working token", async () => {
  const user = await roastery.addUser("sales");

  const { body } = await signIn(user.email);

  assert.deepEqual(body.user, user);
  assert.equal(body.roastery.id, roastery.id);
  const { status } = await createTestClient(server.url, body.token).get(
    "/sync",
  );
  assert.equal(status, 200);
});

test("an address matches without regard to case or outer spaces", async () => {
  const email = await addEmail();
  const typedEmail = ` ${email.toUpperCase()} `;
  await requestCode(typedEmail);
  const { code } = await server.inbox.takeMessage(email);

  assert.equal((await verifyCode(typedEmail, code)).status, 200);
});

test("the database holds no code and no token in clear", async () => {
  const email = await addEmail();
  const code = await receiveCode(email);
  const { token, refreshToken } = (await verifyCode(email, code)).body;

  const storedText = JSON.stringify([
    await db.selectFrom("signInCodes").selectAll().execute(),
    await db.selectFrom("sessionTokens").selectAll().execute(),
  ]);

  assert.match(storedText, new RegExp(email));
  assert.doesNotMatch(
    storedText,
    new RegExp(`\\b${code}\\b|${token}|${refreshToken}`),
  );
});

test("a code works once", async () => {
  const email = await addEmail();
  const code = await receiveCode(email);
  await verifyCode(email, code);

  assert.equal((await verifyCode(email, code)).status, 422);
});

for (const [age, expectedStatus] of [
  ["9 minutes", 200],
  ["10 minutes", 422],
]) {
  test(`a code that is ${age} old gets ${expectedStatus}`, async () => {
    const email = await addEmail();
    const code = await receiveCode(email);
    await ageCode(email, age);

    assert.equal((await verifyCode(email, code)).status, expectedStatus);
  });
}

for (const [wrongCount, expectedStatus] of [
  [4, 200],
  [5, 422],
]) {
  test(`the right code after ${wrongCount} wrong ones gets ${expectedStatus}`, async () => {
    const email = await addEmail();
    const code = await receiveCode(email);
    await sendInParallel(wrongCount, () =>
      verifyCode(email, getWrongCode(code)),
    );

    assert.equal((await verifyCode(email, code)).status, expectedStatus);
  });
}

test("a new code replaces the earlier one", async () => {
  const email = await addEmail();
  const earlierCode = await receiveCode(email);
  const laterCode = await receiveCode(email);

  assert.equal((await verifyCode(email, earlierCode)).status, 422);
  assert.equal((await verifyCode(email, laterCode)).status, 200);
});

test("one person's code does not sign in another", async () => {
  const [email, otherEmail] = [await addEmail(), await addEmail()];
  const code = await receiveCode(email);
  await receiveCode(otherEmail);

  assert.equal((await verifyCode(otherEmail, code)).status, 422);
});

test("active, deactivated and unknown addresses get the same responses", async () => {
  const deactivatedEmail = await addEmail();
  await deactivateUser(server.database, deactivatedEmail);
  const probeAddress = async (email) => [
    await requestCode(email),
    await verifyCode(email, "000000"),
  ];

  const expected = await probeAddress(await addEmail());

  assert.deepEqual(
    expected.map(({ status }) => status),
    [202, 422],
  );
  assert.deepEqual(await probeAddress(deactivatedEmail), expected);
  assert.deepEqual(await probeAddress("unknown@roastery.test"), expected);
});

test("an unknown address is sent no mail", async () => {
  await requestCode("stranger@roastery.test");
  await receiveCode(await addEmail());

  const recipients = server.inbox.messages.map(({ to }) => to);
  assert.ok(!recipients.includes("stranger@roastery.test"));
});

test("an account without a workspace gets no roastery and no tokens", async () => {
  const email = await addEmail();
  await deactivateUser(server.database, email);

  assert.deepEqual(await signIn(email), {
    status: 200,
    body: { user: null, roastery: null },
  });
});

test("a person who moved to another roastery signs in to the new one", async () => {
  const email = await addEmail();
  await deactivateUser(server.database, email);
  const newRoastery = await createTestRoastery(server);
  await addUser(server.database, newRoastery.id, {
    email,
    name: "Mo",
    role: "sales",
  });

  assert.equal((await signIn(email)).body.roastery.id, newRoastery.id);
});

async function addToTwoRoasteries() {
  const email = await addEmail();
  const second = await createTestRoastery(server);
  await second.runCommand(inviteUser, { email, name: "Mo", role: "sales" });
  return { email, secondId: second.id };
}

test("another roastery's invitation does not take over a person's sign-in", async () => {
  const { email } = await addToTwoRoasteries();
  assert.equal((await signIn(email)).body.roastery.id, roastery.id);
});

test("a person in two roasteries signs in to the one that they choose", async () => {
  const { email, secondId } = await addToTwoRoasteries();
  const { choice } = (await signIn(email, { canChooseRoastery: true })).body;
  const { body } = await verifyCode(email, choice.code, {
    roasteryId: choice.roasteries[1].id,
  });
  assert.equal(body.roastery.id, secondId);
});

test("a person cannot choose a roastery that they are not in", async () => {
  const { id: roasteryId } = await createTestRoastery(server);
  const { body } = await signIn(await addEmail(), { roasteryId });
  assert.deepEqual(body, { user: null, roastery: null });
});

test("deactivating a person in two roasteries needs the roastery", async () => {
  const { email } = await addToTwoRoasteries();
  await assert.rejects(deactivateUser(server.database, email), /--roastery/);
});
