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

  recordResend(formerClientId, clientId) {
    const entry = this.getEntry(formerClientId);
    entry.clientIds.push(clientId);
    this.#entriesByClientId.set(clientId, entry);
  }

  /** The user discarded or withdrew the change. */
  recordRemoval(clientId) {
    this.getEntry(clientId).isRemoved = true;
  }

  getEntry(clientId) {
    return this.#entriesByClientId.get(clientId);
  }
}
