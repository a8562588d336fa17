import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { takeOrderNumber } from "@drumside/domain/orders/orderIdentity.js";
import { deriveId } from "@drumside/domain/values/ids.js";

export const RENAMED_SUFFIX = "-OLD";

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

/** The same number always gives the same id, also if the order was renamed. */
export function deriveImportedOrderId(roasteryId, number) {
  return deriveId(roasteryId, `order:${normalizeCode(number)}`);
}

/** Keeps imported numbers apart from those that the server is yet to issue. */
export class OrderNumbering {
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
      plan.numbers,
      Boolean(latest) && latest.id !== importedId,
    );
  }

  constructor(numbers, hasIssuedNumbers) {
    Object.assign(this, { numbers, hasIssuedNumbers });
  }

  #isAhead(number) {
    return getCounterValue(number) > (this.numbers.orders ?? 0);
  }

  /** Once a number has been issued, moving the counter would leave a gap. */
  isReserved(number) {
    return this.hasIssuedNumbers && this.#isAhead(number);
  }

  /** Makes the first issued number follow the imported `number`. */
  skipPast(number) {
    if (this.#isAhead(number)) this.numbers.orders = getCounterValue(number);
  }
}
