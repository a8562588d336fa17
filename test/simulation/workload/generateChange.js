import { COMMANDS } from "@drumside/domain/changes/commands.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { BUYING_GENERATORS } from "./buyingGenerators.js";
import { CATALOG_GENERATORS } from "./catalogGenerators.js";
import { INVOICING_GENERATORS } from "./invoicingGenerators.js";
import { LOT_GENERATORS } from "./lotGenerators.js";
import { ORDER_GENERATORS } from "./orderGenerators.js";
import { ROASTING_GENERATORS } from "./roastingGenerators.js";
import { WEEK_GENERATORS } from "./weekGenerators.js";

/** By command name: `(context) => fields`, plus `base` for a versioned edit. */
const GENERATORS = {
  ...BUYING_GENERATORS,
  ...CATALOG_GENERATORS,
  ...INVOICING_GENERATORS,
  ...LOT_GENERATORS,
  ...ORDER_GENERATORS,
  ...ROASTING_GENERATORS,
  ...WEEK_GENERATORS,
};

// Every other command has a weight of 1.
const COMMAND_WEIGHTS = {
  adjustStock: 8,
  createOrder: 4,
  updateOrder: 4,
  confirmOrder: 3,
  advanceOrder: 6,
  confirmStandingOrder: 2,
};

// Most picks come from this many records, so that devices' changes collide.
const CONTENDED_RECORD_COUNT = 4;

const WEIGHTED_COMMANDS = COMMANDS.flatMap((command) =>
  Array(COMMAND_WEIGHTS[command.name] ?? 1).fill(command),
);

export const pickCommand = (random) => random.pickItem(WEIGHTED_COMMANDS);

export function assertEveryCommandHasGenerator() {
  const missing = COMMANDS.filter(({ name }) => !(name in GENERATORS));
  if (missing.length > 0) {
    const names = missing.map(({ name }) => name).join(", ");
    throw new Error(`Add a generator in test/simulation/workload for ${names}`);
  }
}

function pickRecord(random, candidates) {
  const pending = candidates.filter(({ pendingChangeId }) => pendingChangeId);
  const contended = candidates.slice(0, CONTENDED_RECORD_COUNT);
  const pools = [pending, contended, contended, candidates];
  const pool = random.pickItem(pools.filter(({ length }) => length > 0));
  if (!pool) throw new Refusal("not_found", "No record suits the command");
  return random.pickItem(pool);
}

/** Fields for `command`, chosen from the records in a store's `tables`. */
export function generateChange(command, tables, random) {
  return GENERATORS[command.name]({
    ...random,
    pickRecord: (kind, isSuitable = () => true) =>
      pickRecord(random, tables[kind].list.filter(isSuitable)),
    drawText: (prefix) => `${prefix}-${random.drawInteger(1, 999)}`,
    drawKg: (min, max) =>
      (random.drawInteger(min * 1000, max * 1000) / 1000).toFixed(3),
    drawDate: () =>
      new Date(Date.now() - random.drawInteger(1, 9) * DAY_MS)
        .toISOString()
        .slice(0, 10),
    drawList: (min, max, drawItem) =>
      Array.from({ length: random.drawInteger(min, max) }, drawItem),
  });
}
