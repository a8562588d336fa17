import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { takeOrderNumber } from "@drumside/domain/orders/orderIdentity.js";
import { deriveId } from "@drumside/domain/values/ids.js";

const RENAMED_SUFFIX = "-OLD";

const formatIssuedNumber = (count) => takeOrderNumber(() => count);

const getTrailingNumber = (text) => Number(text.match(/\d{1,12}$/)?.[0]);

/** The counter value at which the server issues `number`, or 0 if it never does. */
function getCounterValue(number) {
  const count =
    getTrailingNumber(number) - getTrailingNumber(formatIssuedNumber(0));
  return count > 0 && formatIssuedNumber(count) === normalizeCode(number)
    ? count
    : 0;
}

const isStored = (source, field, value) =>
  source.findBy("orders", `${field}Key`, normalizeCode(value)).length > 0;

/** The same number always gives the same id, also if the order was renamed. */
export function deriveImportedOrderId(roasteryId, number) {
  return deriveId(roasteryId, `order:${normalizeCode(number)}`);
}

/** Keeps imported numbers apart from those that the server is yet to issue. */
export class OrderNumbering {
  #claimedKeys = { number: new Set(), code: new Set() };

  static async load(plan) {
    const latestNumber = formatIssuedNumber(plan.numbers.orders ?? 0);
    const [latest] = await plan
      .createSource()
      .loadBy("orders", "numberKey", [normalizeCode(latestNumber)]);
    const importedId = deriveImportedOrderId(
      plan.context.roastery.id,
      latestNumber,
    );
    return new OrderNumbering(
      plan,
      Boolean(latest) && latest.id !== importedId,
    );
  }

  constructor(plan, hasIssuedNumbers) {
    Object.assign(this, { plan, hasIssuedNumbers });
  }

  /** Loads what `claimNumber` reads for orders with these `{number, code}`. */
  loadNamesakes(source, orders) {
    const numbers = orders.flatMap(({ number }) => [
      number,
      number + RENAMED_SUFFIX,
    ]);
    const codes = orders.flatMap(({ code }) => code ?? []);
    return Promise.all([
      source.loadBy("orders", "numberKey", numbers.map(normalizeCode)),
      source.loadBy("orders", "codeKey", codes.map(normalizeCode)),
    ]);
  }

  /** The number that a new order gets. The first issued number then follows it. */
  claimNumber(source, { number, code }) {
    const { plan } = this;
    const isAhead = getCounterValue(number) > (plan.numbers.orders ?? 0);
    // Once a number has been issued, moving the counter would leave a gap.
    const isTaken =
      (isAhead && this.hasIssuedNumbers) || isStored(source, "number", number);
    const freeNumber = isTaken ? number + RENAMED_SUFFIX : number;
    if (code) this.#claimValue(source, "code", code);
    this.#claimValue(source, "number", freeNumber);
    if (isTaken) {
      plan.addNotice(
        `The number belongs to another order, or will, so it gets “${RENAMED_SUFFIX}” added`,
      );
    } else if (isAhead) {
      plan.journal.orderCount ??= plan.numbers.orders ?? 0;
      plan.numbers.orders = getCounterValue(number);
    }
    return freeNumber;
  }

  #claimValue(source, field, value) {
    const key = normalizeCode(value);
    if (this.#claimedKeys[field].has(key) || isStored(source, field, value)) {
      throw new Refusal(
        "duplicate_code",
        `Another order already has the ${field} ${value}`,
      );
    }
    this.#claimedKeys[field].add(key);
  }
}
