import { Tally } from "../Tally.js";
import { listLostEdits } from "./listLostEdits.js";

// Confirming a replacement also logs "replaced" on the original, and any
// movement can log "reallocated" on a shipped order.
const isOwnEvent = ({ event }) => !["replaced", "reallocated"].includes(event);

/** The clientId of each effect that names its change, read without the receipts. */
function listEffectClientIds(records) {
  return records
    .list("orders")
    .flatMap(({ history }) => history)
    .filter(isOwnEvent)
    .map(({ clientId }) => clientId);
}

function countByEntry(ledger, clientIds) {
  const counts = new Tally();
  for (const clientId of clientIds) counts.increment(ledger.getEntry(clientId));
  return counts;
}

/**
 * Checks that each saved change was applied once, stands as failed, or was
 * removed by its user. `initialSeq` is the counter before the first change.
 */
export function auditLedger(
  simulation,
  { server, initialSeq, stalledChanges },
) {
  const { ledger, violations, outcomeCounts, appliedCounts } = simulation;
  const listIds = (items) => items.map(({ clientId }) => clientId);
  const receiptCounts = countByEntry(ledger, listIds(server.receipts));
  const effectCounts = countByEntry(
    ledger,
    listEffectClientIds(server.records),
  );
  const stalledCounts = countByEntry(ledger, listIds(stalledChanges));
  let expectedSeq = initialSeq;

  for (const entry of ledger.entries) {
    const label = `${entry.command} ${entry.clientIds.join(" ")}`;
    const receiptCount = receiptCounts.get(entry) ?? 0;
    const appliedCount = Math.max(receiptCount, effectCounts.get(entry) ?? 0);
    const outcomes = [
      ...Array(appliedCount).fill("applied"),
      ...Array(stalledCounts.get(entry) ?? 0).fill("failed"),
      ...(entry.isRemoved ? ["discarded"] : []),
      ...(entry.isAbsorbed ? ["absorbed"] : []),
    ];
    if (outcomes.length === 0) violations.lost.push(label);
    else if (outcomes.length > 1) {
      violations.doubled.push(`${label}: ${outcomes}`);
    } else outcomeCounts.increment(outcomes[0]);
    if (appliedCount > 0) appliedCounts.increment(entry.command);
    if (appliedCount > 0 && entry.isMerged) {
      outcomeCounts.increment("of the applied merged with a teammate's");
    }
    expectedSeq += receiptCount;
  }

  const appliedEntries = ledger.entries.filter((entry) =>
    receiptCounts.has(entry),
  );
  violations.lost.push(...listLostEdits(appliedEntries, server.records));

  // Each application raises the counter by one, with or without a receipt.
  if (server.seq !== expectedSeq) {
    violations.doubled.push(
      `The counter is ${server.seq}, expected ${expectedSeq}`,
    );
  }
}
