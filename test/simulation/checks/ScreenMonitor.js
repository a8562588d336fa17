import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { isExpectedError } from "../../../utils/isExpectedError.js";
import { findRecordInconsistency } from "./recordInvariants.js";

/** Inspects every state that an app's store shows. */
export class ScreenMonitor {
  #violations;
  // For each pending change, the `seq` of every record that it was shown on.
  #baseSeqsByClientId = new Map();
  #ignoredRanges = [];

  constructor(violations) {
    this.#violations = violations;
  }

  /** After a restore, a seq in (fromSeq, toSeq] names two different commits. */
  ignoreSeqRange(range) {
    this.#ignoredRanges.push(range);
  }

  watchApp({ engine, store }) {
    const inspectState = (changedIds) => {
      const { tables, records, status } = store.getState();
      if (status.error && !isExpectedError(status.error)) {
        this.#violations.defects.push(status.error.stack);
      }
      const hasHistory = !status.isLoadingHistory && !status.lacksHistory;
      for (const kind of RECORD_KINDS) {
        const { byId } = tables[kind];
        for (const id of changedIds ? (changedIds[kind] ?? []) : byId.keys()) {
          const record = byId.get(id);
          if (!record) continue;
          this.#recordPrediction(record);
          const problem =
            hasHistory && findRecordInconsistency(kind, record, records);
          if (problem) this.#violations.miscounted.push(problem);
        }
      }
    };

    inspectState(null);
    engine.subscribe(inspectState);
  }

  /** Reports each change that was replayed over a record that already held it. */
  checkPredictions(acceptedReceipts) {
    const isUnambiguous = (seq) =>
      this.#ignoredRanges.every(
        ({ fromSeq, toSeq }) => seq <= fromSeq || seq > toSeq,
      );
    for (const { clientId, seq } of acceptedReceipts) {
      for (const baseSeq of this.#baseSeqsByClientId.get(clientId) ?? []) {
        if (baseSeq >= seq && isUnambiguous(baseSeq)) {
          this.#violations.miscounted.push(
            `${clientId} has seq ${seq} and was replayed over seq ${baseSeq}`,
          );
        }
      }
    }
  }

  #recordPrediction({ pendingChangeId, seq }) {
    if (!pendingChangeId || seq === undefined) return;
    const baseSeqs = this.#baseSeqsByClientId.get(pendingChangeId) ?? new Set();
    this.#baseSeqsByClientId.set(pendingChangeId, baseSeqs.add(seq));
  }
}
