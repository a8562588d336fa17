import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { parseInput } from "../changes/parseInput.js";
import {
  BILLING_GROUPS,
  EMPTY_BILLING,
  ROASTERY_BILLING_FIELDS,
  sellerBillingSchema,
} from "../invoicing/billingFields.js";
import { getLatestEditTime, readEditTimes } from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { hasRecords, readFirstRecord } from "../records/hasRecords.js";
import { createBaseListFields, mergeEdit } from "../records/mergeEdit.js";
import { getZonedDate, isTimeZone } from "../values/dates.js";
import {
  createIntegerSchema,
  createKgSchema,
  createTextSchema,
  idSchema,
} from "../values/schemas.js";
import { convertToKg, WEIGHT_UNITS } from "../values/weight.js";
import { FEATURE_LISTS, featuresSchema } from "./features.js";
import { assertAdmin } from "./user.js";

export const roasterySettingsSchema = z.object({
  name: createTextSchema("Name"),
  currency: createTextSchema("Currency")
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "Currency must be a three-letter code, such as EUR"),
  timeZone: createTextSchema("Time zone").refine(
    isTimeZone,
    "Time zone must be a name such as Europe/Berlin",
  ),
  lowStockKg: createKgSchema("Low-stock level"),
  weightUnit: z.enum(Object.keys(WEIGHT_UNITS), "Choose kg or lb"),
  freshnessDays: createIntegerSchema("Days fresh", { min: 1, max: 365 }),
});

/** About one bag, as a round figure in each weight unit. */
export const DEFAULT_LOW_STOCK_KG = {
  kg: convertToKg(60, "kg"),
  lb: convertToKg(130, "lb"),
};

export const DEFAULT_ROASTERY_SETTINGS = {
  timeZone: "UTC",
  lowStockKg: DEFAULT_LOW_STOCK_KG.kg,
  weightUnit: "kg",
  freshnessDays: 21,
};

/** The kinds whose timestamps are shown and reported by day. */
const TIMED_KINDS = ["orders", "adjustments", "interactions", "roastedStock"];

function assertCurrencyChangeAllowed(records, previous, { currency }) {
  if (currency !== previous.currency && hasRecords(records, "orders")) {
    throw createFieldRefusal(
      "currency_in_use",
      "currency",
      `Your orders are in ${previous.currency}, so the currency cannot change`,
    );
  }
}

const sellerSchema = z.object({ billing: sellerBillingSchema });

function assertCompleteBilling({ billing }) {
  parseInput(sellerSchema, { billing: billing ?? EMPTY_BILLING });
}

function listPastTimeZones({ records, at }, previous, { timeZone }) {
  const { pastTimeZones } = previous;
  const affectsPast =
    timeZone !== previous.timeZone &&
    TIMED_KINDS.some((kind) => hasRecords(records, kind));
  return affectsPast
    ? [...pastTimeZones, { timeZone: previous.timeZone, until: at }]
    : pastTimeZones;
}

export const updateRoastery = {
  name: "updateRoastery",
  method: "PATCH",
  path: "/roasteries/:id",
  entity: "roasteries",
  op: "update",
  groups: BILLING_GROUPS,
  input: roasterySettingsSchema
    .extend({ ...ROASTERY_BILLING_FIELDS, features: featuresSchema })
    .partial()
    .extend({
      id: idSchema,
      ...createBaseListFields(FEATURE_LISTS, { features: featuresSchema }),
    }),
  read: (source, { id }) =>
    Promise.all([
      source.load("roasteries", [id]),
      readEditTimes(source, id),
      ...TIMED_KINDS.map((kind) => readFirstRecord(source, kind)),
    ]),
  getLatestTime: (records, { id }) => getLatestEditTime(records, id),
  apply(context) {
    const { records, input, actor } = context;
    const previous = requireRecord(records, "roasteries", input.id);
    assertAdmin(actor);
    const { fields, editTimes } = mergeEdit(context, previous, {
      groups: BILLING_GROUPS,
      lists: FEATURE_LISTS,
    });
    if ("billing" in fields) assertCompleteBilling(fields);
    const roastery = { ...previous, ...fields };
    assertCurrencyChangeAllowed(records, previous, roastery);
    roastery.pastTimeZones = listPastTimeZones(context, previous, roastery);
    if (roastery.billing) {
      roastery.invoicingFrom ??= getZonedDate(context.at, roastery);
    }
    return { records: { roasteries: [roastery], editTimes: [editTimes] } };
  },
  describe: () => "Change the roastery's settings",
};
