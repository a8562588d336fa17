import { z } from "zod";
import { loadCustomer } from "../customers/resolveCustomer.js";
import { findLatestTime } from "../values/dates.js";
import { deriveId } from "../values/ids.js";
import { createDateSchema, idSchema } from "../values/schemas.js";
import { formatDayOfWeek } from "./schedule.js";
import { getDay } from "./standingDay.js";

// What the commands on one date of a standing order share.

// The parameter is not `id`, so a failed change holds back no other date's change.
export const daySchema = z.object({
  standingOrderId: idSchema,
  date: createDateSchema("The due date"),
});

/** Every device derives the same id, so a date can have only one order. */
export const deriveOrderId = ({ standingOrderId, date }) =>
  deriveId(standingOrderId, `order:${date}`);

/** Loads the standing order and the date's order. Resolves to the former. */
export async function readDay(source, input) {
  const [[standingOrder]] = await Promise.all([
    source.load("standingOrders", [input.standingOrderId]),
    source.load("orders", [deriveOrderId(input)]),
  ]);
  await loadCustomer(source, standingOrder?.customerId);
  return standingOrder;
}

function getLatestTime(records, { standingOrderId, date }) {
  const standingOrder = records.get("standingOrders", standingOrderId);
  if (!standingOrder) return null;
  const { updatedAt, requests } = getDay(standingOrder, date);
  return findLatestTime([updatedAt, ...requests.map(({ at }) => at)]);
}

/** `verb` starts the change's description. `definition` holds the other properties. */
export function defineDayCommand({ pathSegment, verb, ...definition }) {
  return {
    method: "POST",
    path: `/standing-orders/:standingOrderId/${pathSegment}`,
    entity: "standingOrders",
    op: "action",
    input: daySchema,
    read: readDay,
    getLatestTime,
    describe({ input, records, format }) {
      const standingOrder = records.get(
        "standingOrders",
        input.standingOrderId,
      );
      const customer = records.get("customers", standingOrder?.customerId);
      return `${verb} the standing order of ${customer?.name ?? "a new customer"} for ${formatDayOfWeek(input.date, format)}`;
    },
    ...definition,
  };
}
