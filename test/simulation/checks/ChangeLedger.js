/** What users were told, kept apart from the queues that are under test. */
export class ChangeLedger {
  /** `{command, clientIds, isRemoved}`; a resent change has several clientIds. */
  entries = [];
  #entriesByClientId = new Map();

  recordSave({ clientId, command }) {
    const entry = { command, clientIds: [clientId], isRemoved: false };
    this.entries.push(entry);
    this.#entriesByClientId.set(clientId, entry);
  }

  /** Notes the changes that were sent again, and those that they absorbed. */
  recordResends(openChanges) {
    for (const { clientId, formerClientIds } of openChanges) {
      const entry = this.getEntry(formerClientIds[0]);
      if (!entry || this.getEntry(clientId)) continue;
      entry.clientIds.push(clientId);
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
