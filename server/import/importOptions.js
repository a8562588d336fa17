import { MAX_IMPORT_COLUMNS } from "@drumside/domain/transfer/importLimits.js";
import { createNullableTextSchema } from "@drumside/domain/values/schemas.js";
import { z } from "zod";

const MAX_FILE_NAME_LENGTH = 255;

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
  fileName: createNullableTextSchema("File name", MAX_FILE_NAME_LENGTH).catch(
    null,
  ),
  languageTag: z.string().refine(isLanguageTag).catch("en-GB"),
});
