import { z } from "zod";
import {
  createIntegerSchema,
  createListSchema,
  idSchema,
} from "../values/schemas.js";
import { LABEL_KINDS } from "./labelContent.js";
import { countLabelsPerPage, LABEL_FORMATS } from "./labelFormats.js";

export const MAX_LABELS_PER_FILE = 500;

export const LABEL_LIMIT_MESSAGE = `One file can have up to ${MAX_LABELS_PER_FILE} labels`;

export const createCountSchema = (label) =>
  createIntegerSchema(label, { min: 1, max: MAX_LABELS_PER_FILE }).default(1);

/** `startPosition` is 1-based, and skips the used labels of the first sheet. */
export function createPaperSchema(formats, fields) {
  return z
    .object({
      ...fields,
      format: z.enum(Object.keys(formats)),
      startPosition: createCountSchema("First free label"),
    })
    .refine(
      ({ format, startPosition }) =>
        startPosition <= countLabelsPerPage(formats[format]),
      {
        path: ["startPosition"],
        message: "The sheet has fewer labels than that",
      },
    );
}

export const labelRequestSchema = createPaperSchema(LABEL_FORMATS, {
  kind: z.enum(Object.keys(LABEL_KINDS)),
  ids: createListSchema(
    idSchema,
    MAX_LABELS_PER_FILE,
    LABEL_LIMIT_MESSAGE,
  ).refine((ids) => ids.length > 0, "Choose at least one label"),
  copyCount: createCountSchema("Copies"),
}).refine(
  ({ ids, copyCount }) => ids.length * copyCount <= MAX_LABELS_PER_FILE,
  {
    path: ["copyCount"],
    message: LABEL_LIMIT_MESSAGE,
  },
);
