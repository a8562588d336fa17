/** What users were told, kept apart from the queues that are under test. */
export class ChangeLedger {
  /**
   * `{command, payload, time, clientIds, isRemoved}`. A resent change has several
   * clientIds. `time` is null if it was resent, or if the server may lower it.
   */
  entries = [];
  #entriesByClientId = new Map();

  recordSave({ clientId, command, payload, queuedAt }) {
    const time = Date.parse(queuedAt) <= Date.now() ? queuedAt : null;
    const entry = {
      command,
      payload,
      time,
      clientIds: [clientId],
      isRemoved: false,
    };
    this.entries.push(entry);
    this.#entriesByClientId.set(clientId, entry);
  }

  /** Notes the changes that were sent again, and those that they absorbed. */
  recordResends(changes) {
    for (const { clientId, formerClientIds, payload } of changes) {
      const entry = this.getEntry(formerClientIds[0]);
      if (!entry || this.getEntry(clientId)) continue;
      entry.clientIds.push(clientId);
      Object.assign(entry, { payload, time: null });
      this.#entriesByClientId.set(clientId, entry);
      for (const other of formerClientIds.map((id) => this.getEntry(id))) {
        if (other && other !== entry) other.isAbsorbed = true;
      }
    }
  }

  /** The user combined the change with a teammate's edit of the same order. */
  recordMerge(clientId) {
    this.getEntry(clientId).isMerged = true;
  }

  /** The user discarded or withdrew the change. */
  recordRemoval(clientId) {
    this.getEntry(clientId).isRemoved = true;
  }

  getEntry(clientId) {
    return this.#entriesByClientId.get(clientId);
  }
}
