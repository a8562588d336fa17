import { z } from "zod";
import { createDateSchema } from "../values/schemas.js";

/** The field that dates each kind's records. Other kinds are always exported whole. */
export const EXPORT_DATE_FIELDS = {
  orders: "createdAt",
  interactions: "occurredAt",
  adjustments: "createdAt",
  productionOrders: "roastDate",
  roastedStock: "roastDate",
  callOffs: "createdAt",
  lots: "arrivedAt",
  cuppings: "date",
  analyses: "date",
  invoices: "date",
  creditNotes: "date",
  payments: "date",
};

/** Both days count, and either may be left open. */
export const exportRangeSchema = z
  .object({
    from: createDateSchema("First day").optional(),
    to: createDateSchema("Last day").optional(),
  })
  .refine(({ from, to }) => !(from > to), {
    path: ["to"],
    error: "Last day cannot be before the first day",
  });
