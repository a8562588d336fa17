import { randomUUID } from "node:crypto";
import { getDayStart } from "@drumside/domain/reports/getDayStart.js";
import { compareStrings } from "@drumside/domain/values/collections.js";
import {
  DAY_MS,
  getZonedDate,
  shiftDate,
} from "@drumside/domain/values/dates.js";

const HOUR_MS = DAY_MS / 24;
const OPENING_MS = 7 * HOUR_MS;
const CLOSING_MS = 17 * HOUR_MS;

/** The demo roastery's past as a list of real commands, run in time order. */
export class DemoScript {
  #steps = [];
  #nowMs = Date.now();
  #dayStartsByDate = new Map();

  constructor(roastery, usersByRole) {
    Object.assign(this, { roastery, usersByRole });
    this.today = getZonedDate(this.#nowMs, roastery);
  }

  getDate(daysAgo) {
    return shiftDate(this.today, -Math.round(daysAgo));
  }

  #getDayStartMs(timeMs) {
    const date = getZonedDate(timeMs, this.roastery);
    if (!this.#dayStartsByDate.has(date)) {
      this.#dayStartsByDate.set(
        date,
        Date.parse(getDayStart(date, this.roastery)),
      );
    }
    return this.#dayStartsByDate.get(date);
  }

  /** Each day is scaled to its working hours, which keeps every date and the order of steps. */
  getTimestamp(daysAgo) {
    const timeMs = this.#nowMs - daysAgo * DAY_MS;
    const startMs = this.#getDayStartMs(timeMs);
    const lengthMs = Math.min(this.#nowMs - startMs + 1, DAY_MS);
    const fraction = (timeMs - startMs) / lengthMs;
    const closingMs = Math.min(CLOSING_MS, lengthMs);
    const openingMs = Math.min(OPENING_MS, closingMs / 2);
    const offsetMs = openingMs + fraction * (closingMs - openingMs);
    return new Date(startMs + offsetMs).toISOString();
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
