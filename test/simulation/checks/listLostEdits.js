import { getCommand } from "@drumside/domain/changes/commands.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { findLatestTime } from "@drumside/domain/values/dates.js";

/** By command, a field that no other command writes. */
const CHECKED_FIELDS = {
  updateAnalysis: "defects",
  updateContract: "bagCount",
  updateCupping: "notes",
  updateCustomer: "name",
  updateLot: "producer",
  updateRoastery: "lowStockKg",
  updateSupplier: "leadTimeDays",
  updateUser: "role",
};

/**
 * Describes each field in `records` that lacks the value of its latest edit.
 * `appliedEntries` are the ledger's; one without a known time can be the latest.
 */
export function listLostEdits(appliedEntries, records) {
  const editsByField = groupBy(
    appliedEntries.filter(
      ({ command, payload }) => CHECKED_FIELDS[command] in payload,
    ),
    ({ command, payload }) => `${command} ${payload.id}`,
  );
  return [...editsByField].flatMap(([label, edits]) => {
    const [{ command, payload }] = edits;
    const field = CHECKED_FIELDS[command];
    const latestTime = findLatestTime(edits.map(({ time }) => time));
    const expected = edits
      .filter(({ time }) => time === null || time === latestTime)
      .map((edit) => edit.payload[field]);
    const actual = records.get(getCommand(command).entity, payload.id)[field];
    return expected.includes(actual)
      ? []
      : `${label} left ${field} at ${actual}, expected one of ${expected}`;
  });
}
