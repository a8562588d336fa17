import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { updateUser } from "@drumside/domain/team/user.js";
import { MAX_INVITATIONS_PER_WINDOW } from "../../../server/routes/invitations.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";

const PUBLIC_URL = "https://drumside.roastery.test";
const server = await startServerForFile({ PUBLIC_URL });

async function sendInvitation(roastery, fields, inviter) {
  const client = await roastery.createClient(inviter);
  return client.post("/invitations", {
    email: `${randomUUID()}@roastery.test`,
    name: "Ines Invitee",
    role: "sales",
    ...fields,
  });
}

test("an invitation names the inviter, the roastery and the app's address", async () => {
  const { body } = await sendInvitation(await createTestRoastery(server));
  const { text } = await server.inbox.takeMessage(body.user.email);
  assert.match(text, /Ada Admin has added you to Test Roasters/);
  assert.ok(text.includes(PUBLIC_URL));
});

test("line breaks in a name add no header or paragraph to the invitation", async () => {
  const name = "Beans\r\nBcc: other@roastery.test";
  const { body } = await sendInvitation(
    await createTestRoastery(server, { name }),
  );
  const { subject, text } = await server.inbox.takeMessage(body.user.email);
  assert.equal(subject, "Join Beans Bcc: other@roastery.test on Drumside");
  assert.doesNotMatch(text, /^Bcc/m);
});

test("inviting a deactivated person reactivates their account in the new role", async () => {
  const roastery = await createTestRoastery(server);
  const { id, email } = await roastery.addUser("warehouse");
  await roastery.runCommand(updateUser, { id, isActive: false });
  await sendInvitation(roastery, { email: email.toUpperCase(), role: "sales" });
  const { isActive, role } = await roastery.getRecord("users", id);
  assert.deepEqual({ isActive, role }, { isActive: true, role: "sales" });
});

test("inviting an active team member is refused and keeps their role", async () => {
  const roastery = await createTestRoastery(server);
  const { id, email } = roastery.admin;
  const { body } = await sendInvitation(roastery, { email });
  assert.equal(body.message, "Ada Admin is already on your team");
  assert.equal((await roastery.getRecord("users", id)).role, "admin");
});

test("inviting another roastery's member looks like inviting a new address", async () => {
  const { admin } = await createTestRoastery(server);
  async function getAnonymizedResponse(fields) {
    const response = await sendInvitation(
      await createTestRoastery(server),
      fields,
    );
    const { id, roasteryId, email, ...user } = response.body.user;
    return { ...response, body: { ...response.body, user } };
  }
  assert.deepEqual(
    await getAnonymizedResponse({ email: admin.email }),
    await getAnonymizedResponse(),
  );
});

test("only an admin can invite", async () => {
  const roastery = await createTestRoastery(server);
  const { status } = await sendInvitation(
    roastery,
    {},
    await roastery.addUser("sales"),
  );
  assert.equal(status, 403);
});

test("invitations, refused ones too, are rate-limited per roastery", async () => {
  const roastery = await createTestRoastery(server);
  for (let count = 0; count < MAX_INVITATIONS_PER_WINDOW; count++) {
    await sendInvitation(roastery, { email: roastery.admin.email });
  }
  assert.equal((await sendInvitation(roastery)).status, 429);
  assert.equal(
    (await sendInvitation(await createTestRoastery(server))).status,
    200,
  );
});

test("while mail is down the member is added, and the answer says no mail was sent", async (context) => {
  const serverWithoutMail = await startTestServer();
  context.after(() => serverWithoutMail.close());
  await serverWithoutMail.inbox.close();
  const { body } = await sendInvitation(
    await createTestRoastery(serverWithoutMail),
  );
  assert.deepEqual([body.user.isActive, body.isMailSent], [true, false]);
});

test("correcting an address invites the right one and deactivates the mistyped one", async () => {
  const roastery = await createTestRoastery(server);
  const { user: mistyped } = (await sendInvitation(roastery)).body;

  const { body } = await sendInvitation(roastery, {
    replacesUserId: mistyped.id,
  });

  assert.match(
    (await server.inbox.takeMessage(body.user.email)).subject,
    /^Join/,
  );
  assert.equal(
    (await roastery.getRecord("users", mistyped.id)).isActive,
    false,
  );
});

test("a correction to an address that cannot be added changes nothing", async () => {
  const roastery = await createTestRoastery(server);
  const { user } = (await sendInvitation(roastery)).body;
  const { email } = roastery.admin;

  await sendInvitation(roastery, { email, replacesUserId: user.id });

  assert.equal((await roastery.getRecord("users", user.id)).isActive, true);
});

test("an admin cannot replace their own address", async () => {
  const roastery = await createTestRoastery(server);

  const { body } = await sendInvitation(roastery, {
    replacesUserId: roastery.admin.id,
  });

  assert.equal(body.code, "own_address");
});
