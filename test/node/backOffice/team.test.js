import assert from "node:assert/strict";
import { test } from "node:test";
import { inviteUser } from "@drumside/domain/team/inviteUser.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";
import {
  listTimeZones,
  searchTimeZones,
} from "@drumside/domain/team/timeZones.js";
import { updateUser } from "@drumside/domain/team/user.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const addMember = (roastery, role) =>
  roastery.saveRecord(inviteUser, {
    email: "tom@roastery.test",
    name: "Tom",
    role,
  });

for (const [description, fields] of [
  ["deactivated", { isActive: false }],
  ["given another role", { role: "sales" }],
]) {
  test(`the last active admin cannot be ${description}`, async () => {
    const roastery = createMemoryRoastery();
    const { id } = await addMember(roastery, "admin");
    await roastery.runCommand(updateUser, { id, ...fields });
    await assert.rejects(
      roastery.runCommand(updateUser, { id: roastery.admin.id, ...fields }),
      /needs at least one admin/,
    );
  });
}

test("a team member cannot make themselves an admin", async () => {
  const roastery = createMemoryRoastery();
  const member = await addMember(roastery, "sales");
  await assert.rejects(
    roastery.runCommand(updateUser, { id: member.id, role: "admin" }, member),
    /Only an admin/,
  );
});

test("only an admin can change the settings", async () => {
  const roastery = createMemoryRoastery();
  const member = await addMember(roastery, "sales");
  await assert.rejects(
    roastery.runCommand(
      updateRoastery,
      { id: roastery.id, weightUnit: "lb" },
      member,
    ),
    /Only an admin/,
  );
});

test("an earlier deactivation that arrives late does not undo an invitation", async () => {
  const roastery = createMemoryRoastery();
  const { id } = await addMember(roastery, "sales");
  const at = "2026-01-15T09:00:00Z";
  await roastery.runCommand(updateUser, { id, isActive: false, at });
  assert.equal(roastery.records.get("users", id).isActive, true);
});

const timeZones = listTimeZones();

for (const [query, expectedId] of [
  ["são paulo", "America/Sao_Paulo"],
  ["pacific time", "America/Los_Angeles"],
  ["hamburg", "Europe/Berlin"],
  ["utc", "UTC"],
]) {
  test(`the time zone search finds ${expectedId} by "${query}"`, () => {
    const ids = searchTimeZones(timeZones, query).map(({ id }) => id);
    assert.ok(ids.includes(expectedId));
  });
}
