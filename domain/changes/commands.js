import { BAGGING_COMMANDS } from "../bagging/commands.js";
import { BLENDING_COMMANDS } from "../blending/commands.js";
import { BUYING_COMMANDS } from "../buying/commands.js";
import { CUSTOMER_COMMANDS } from "../customers/commands.js";
import { DELIVERY_COMMANDS } from "../delivery/commands.js";
import { INVENTORY_COMMANDS } from "../inventory/commands.js";
import { INVOICING_COMMANDS } from "../invoicing/commands.js";
import { ORDER_COMMANDS } from "../orders/commands.js";
import { PLANNING_COMMANDS } from "../planning/commands.js";
import { PRODUCT_COMMANDS } from "../products/commands.js";
import { QUALITY_COMMANDS } from "../quality/commands.js";
import { ROASTING_COMMANDS } from "../roasting/commands.js";
import { SHELF_COMMANDS } from "../shelf/commands.js";
import { STANDING_COMMANDS } from "../standing/commands.js";
import { TEAM_COMMANDS } from "../team/commands.js";

/**
 * Every write. The device and the server run the same definition:
 *
 * - `name`: stored in device queues, so renaming one needs a migration
 * - `method`, `path`: the HTTP route; path parameters are fields of the input
 * - `entity`, `op`: the record kind, and "create", "update" or "action"
 * - `input`: the zod schema; it must accept its own output
 * - `read(source, input, {roastery, earliestAt})`: loads every record that `apply`
 *   reads, whose `at` is not before `earliestAt`. When the server prefetches for a
 *   batch, `batchInputs` takes the place of `roastery`
 * - `getLatestTime(records, input)`: optional; when its subject last changed
 * - `apply(context)`: pure; returns `{records, removed}` or throws a Refusal. The
 *   ledger then applies any `records.movements` to the batches and orders.
 *   `context` is `{records, input, actor, roastery, at, now, clientId, takeNumber}`,
 *   and on a device also `isPrediction`
 * - `pickRestoreFields(records, change)`: optional; what the server decided for an
 *   accepted change, as input fields. The device adds them if it must send it again
 * - `groups`: optional; the object fields of an update whose properties merge one by one
 * - `pickBase(record)`: optional; what a merge needs of the version that it edits
 * - `findDuplicate(records, input)`: optional; the record that has a new one's code
 * - `describe({input, records, format})`: the change in the user's words
 */
export const COMMANDS = [
  ...CUSTOMER_COMMANDS,
  ...INVENTORY_COMMANDS,
  ...BUYING_COMMANDS,
  ...ORDER_COMMANDS,
  ...STANDING_COMMANDS,
  ...DELIVERY_COMMANDS,
  ...PRODUCT_COMMANDS,
  ...TEAM_COMMANDS,
  ...PLANNING_COMMANDS,
  ...ROASTING_COMMANDS,
  ...SHELF_COMMANDS,
  ...BLENDING_COMMANDS,
  ...BAGGING_COMMANDS,
  ...QUALITY_COMMANDS,
  ...INVOICING_COMMANDS,
];

const commandsByName = new Map(
  COMMANDS.map((command) => [command.name, command]),
);

export function getCommand(name) {
  return commandsByName.get(name);
}
