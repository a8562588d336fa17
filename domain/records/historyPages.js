import { z } from "zod";
import { idSchema, timestampSchema } from "../values/schemas.js";

export const HISTORY_PAGE_SIZE = 20;

/** Kinds that are paged at `GET /<parentKind>/:id/<kind>?before=`. */
export const HISTORY_PARENTS = {
  orders: { parentKind: "customers", parentField: "customerId" },
  interactions: { parentKind: "customers", parentField: "customerId" },
  adjustments: { parentKind: "lots", parentField: "lotId" },
};

/** The id breaks ties between records with the same `createdAt`. */
export const formatHistoryCursor = ({ createdAt, id }) => `${createdAt}_${id}`;

const cursorPartsSchema = z.tuple([timestampSchema, idSchema.optional()]);

/** Accepts a cursor or a plain timestamp, and outputs `{createdAt, id}`. */
export const historyCursorSchema = z
  .string()
  .transform((text) => cursorPartsSchema.safeParse(text.split("_", 3)).data)
  .refine(Boolean, "before must be a timestamp or a page's nextBefore")
  .transform(([createdAt, id = null]) => ({ createdAt, id }));
