import { formatNumber } from "@drumside/domain/changes/numbering.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { deriveId } from "@drumside/domain/values/ids.js";
import _ from "lodash";
import { throwRefusal } from "../refusals.js";

const RENAMED_SUFFIX = "-OLD";

const getTrailingNumber = (text) => Number(text.match(/\d{1,12}$/)?.[0]);

/** The counter value at which the server issues `number`, or 0 if it never does. */
function getCounterValue(number) {
  const count =
    getTrailingNumber(number) - getTrailingNumber(formatNumber("orders", 0));
  return formatNumber("orders", count) === normalizeCode(number) ? count : 0;
}

export const findOrderBy = (source, field, value) =>
  source.findBy("orders", `${field}Key`, normalizeCode(value))[0];

function assertUnused(source, field, value) {
  if (!findOrderBy(source, field, value)) return;
  throwRefusal(`Another order already has the ${field} ${value}`);
}

/** The same number always gives the same id, also if the order was renamed. */
export const deriveOrderId = (roastery, number) =>
  deriveId(roastery.id, `order:${normalizeCode(number)}`);

/** Keeps imported numbers apart from those that the server is yet to issue. */
export class OrderNumbering {
  constructor(plan) {
    this.plan = plan;
    this.firstCount = plan.numbers.orders ?? 0;
  }

  /** Loads what `claimNumber` reads for orders with these `{number, code}`, and resolves to their namesakes. */
  async loadNamesakes(source, orders) {
    const latestNumber = formatNumber("orders", this.firstCount);
    const numbers = [latestNumber, ..._.map(orders, "number")];
    const renamed = numbers.map((number) => number + RENAMED_SUFFIX);
    const keys = [...numbers, ...renamed].map(normalizeCode);
    const codes = _.compact(_.map(orders, "code"));
    const namesakes = await source.loadBy("orders", "numberKey", keys);
    await source.loadBy("orders", "codeKey", codes.map(normalizeCode));
    const latest = findOrderBy(source, "number", latestNumber);
    const importedId = deriveOrderId(this.plan.roastery, latestNumber);
    this.hasIssuedNumbers ??= Boolean(latest) && latest.id !== importedId;
    return namesakes;
  }

  /** The number that a new order gets. The first issued number then follows it. */
  claimNumber(source, { number, code }) {
    const { plan } = this;
    const isAhead = getCounterValue(number) > (plan.numbers.orders ?? 0);
    // Once a number has been issued, moving the counter would leave a gap.
    const isTaken =
      (isAhead && this.hasIssuedNumbers) ||
      findOrderBy(source, "number", number);
    const freeNumber = isTaken ? number + RENAMED_SUFFIX : number;
    if (code) assertUnused(source, "code", code);
    if (isTaken) assertUnused(source, "number", freeNumber);
    if (isTaken) {
      plan.addNotice(
        `The number belongs to another order, or will, so it gets “${RENAMED_SUFFIX}” added`,
      );
    } else if (isAhead) {
      plan.journal.orderCount = this.firstCount;
      plan.numbers.orders = getCounterValue(number);
    }
    return freeNumber;
  }
}
