import assert from "node:assert/strict";
import { test } from "node:test";
import { COMMANDS, getCommand } from "@drumside/domain/changes/commands.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { createUser } from "@drumside/domain/team/user.js";
import { updateTables } from "../../../store/tables.js";
import { createRandom } from "../../simulation/createRandom.js";
import {
  assertEveryCommandHasGenerator,
  generateChange,
  pickCommand,
} from "../../simulation/workload/generateChange.js";
import { prepareInvoicing } from "../../simulation/workload/invoicingGenerators.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const MAX_STEP_COUNT = 20_000;

function listChangedIds(commit) {
  const { records, removed = {} } = commit.records.toDelta();
  return Object.fromEntries(
    RECORD_KINDS.map((kind) => [
      kind,
      new Set([
        ...(records[kind] ?? []).map(({ id }) => id),
        ...(removed[kind] ?? []),
      ]),
    ]),
  );
}

test("the simulation generates a valid change for every command", async () => {
  assertEveryCommandHasGenerator();
  const roastery = createMemoryRoastery();
  await roastery.runCommand(createUser, {
    email: "tom@roastery.test",
    name: "Tom",
    role: "sales",
  });
  await prepareInvoicing(roastery);
  const random = createRandom(1);
  const neverAccepted = new Set(COMMANDS.map(({ name }) => name));

  let tables = updateTables({}, roastery.records, null);
  roastery.subscribe((commit) => {
    tables = updateTables(tables, roastery.records, listChangedIds(commit));
  });

  async function tryCommand(command) {
    try {
      const { base, ...fields } = generateChange(command, tables, random);
      await roastery.runCommand(command, {
        baseVersion: base?.version,
        ...fields,
      });
      neverAccepted.delete(command.name);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }

  // The simulation's own mix builds up records, and the rest are tried on each state.
  for (let step = 0; step < MAX_STEP_COUNT && neverAccepted.size > 0; step++) {
    await tryCommand(getCommand(random.pickItem([...neverAccepted])));
    await tryCommand(pickCommand(random));
  }

  assert.deepEqual([...neverAccepted], []);
});
