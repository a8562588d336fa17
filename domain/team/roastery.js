import { z } from "zod";
import { requireRecord } from "../records/guards.js";
import { isTimeZone } from "../values/dates.js";
import {
  createIntegerSchema,
  createKgSchema,
  createTextSchema,
  idSchema,
} from "../values/schemas.js";
import { WEIGHT_UNITS } from "../values/weight.js";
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

export const DEFAULT_ROASTERY_SETTINGS = {
  timeZone: "UTC",
  lowStockKg: "60.000",
  weightUnit: "kg",
  freshnessDays: 21,
};

export const updateRoastery = {
  name: "updateRoastery",
  method: "PATCH",
  path: "/roasteries/:id",
  entity: "roasteries",
  op: "update",
  input: roasterySettingsSchema.partial().extend({ id: idSchema }),
  read: (source, { id }) => source.load("roasteries", [id]),
  apply({ records, input, actor }) {
    const roastery = requireRecord(records, "roasteries", input.id);
    assertAdmin(actor);
    return { records: { roasteries: [{ ...roastery, ...input }] } };
  },
  describe: () => "Change the roastery's settings",
};
