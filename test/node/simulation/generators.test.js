import assert from "node:assert/strict";
import { test } from "node:test";
import { COMMANDS } from "@drumside/domain/changes/commands.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { createUser } from "@drumside/domain/team/user.js";
import { updateTables } from "../../../store/tables.js";
import { createRandom } from "../../simulation/createRandom.js";
import {
  assertEveryCommandHasGenerator,
  generateChange,
} from "../../simulation/workload/generateChange.js";
import { prepareInvoicing } from "../../simulation/workload/invoicingGenerators.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const GENERATOR_ROUND_COUNT = 100;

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

  for (const command of Array(GENERATOR_ROUND_COUNT)
    .fill(COMMANDS)
    .flatMap(random.shuffleItems)) {
    if (neverAccepted.size === 0) break;
    try {
      const tables = updateTables({}, roastery.records, null);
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

  assert.deepEqual([...neverAccepted], []);
});
