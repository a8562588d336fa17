import { randomUUID } from "node:crypto";
import { compareStrings } from "@drumside/domain/values/collections.js";
import {
  DAY_MS,
  getZonedDate,
  shiftDate,
} from "@drumside/domain/values/dates.js";

/** The demo roastery's past as a list of real commands, run in time order. */
export class DemoScript {
  #steps = [];
  #nowMs = Date.now();

  constructor(roastery, usersByRole) {
    Object.assign(this, { roastery, usersByRole });
    this.today = getZonedDate(this.#nowMs, roastery);
  }

  getDate(daysAgo) {
    return shiftDate(this.today, -Math.round(daysAgo));
  }

  getTimestamp(daysAgo) {
    return new Date(this.#nowMs - daysAgo * DAY_MS).toISOString();
  }

  /** Schedules a command and returns its fields, with an id if it creates a record. */
  addStep({ role, daysAgo }, command, fields) {
    const input =
      command.op === "create" ? { id: randomUUID(), ...fields } : fields;
    const envelope = { clientId: randomUUID(), at: this.getTimestamp(daysAgo) };
    this.#steps.push({ role, command, fields: { ...input, ...envelope } });
    return input;
  }

  async runSteps(writer) {
    this.#steps.sort((left, right) =>
      compareStrings(left.fields.at, right.fields.at),
    );
    for (const { role, ...change } of this.#steps) {
      const author = {
        roasteryId: this.roastery.id,
        userId: this.usersByRole[role].id,
      };
      const [{ status, body }] = await writer.runChanges(author, [change]);
      if (status !== 200) {
        throw new Error(
          `Demo step ${change.command.name} answered ${status}: ${body.message}`,
        );
      }
    }
  }
}
