import { MAX_IMPORT_COLUMNS } from "@drumside/domain/transfer/importLimits.js";
import { z } from "zod";

function isLanguageTag(text) {
  try {
    return Intl.getCanonicalLocales(text).length === 1;
  } catch {
    return false;
  }
}

export const importOptionsSchema = z.object({
  isDryRun: z.boolean().default(false),
  skipsInvalid: z.boolean().default(false),
  mapping: z
    .array(
      z.object({ header: z.string(), field: z.string().min(1).nullable() }),
    )
    .max(MAX_IMPORT_COLUMNS)
    .default([]),
  answers: z.record(z.string(), z.string()).default({}),
  languageTag: z.string().refine(isLanguageTag).catch("en"),
});
