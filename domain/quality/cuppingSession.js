import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { formatCount } from "../values/formatCount.js";
import { deriveId } from "../values/ids.js";
import { createListSchema } from "../values/schemas.js";
import { createCupping } from "./cupping.js";

export const MAX_SESSION_SAMPLES = 40;

const SESSION_FIELDS = { id: true, date: true, cupper: true, form: true };

function listCuppingInputs({ id, samples, ...sessionFields }) {
  return samples.map((sample, index) => ({
    ...sessionFields,
    ...sample,
    id: getSampleId(id, index),
  }));
}

export function getSampleId(sessionId, index) {
  return deriveId(sessionId, `sample-${index}`);
}

function applySample(context, input, index) {
  try {
    return createCupping.apply({ ...context, input }).records.cuppings[0];
  } catch (error) {
    if (error.code !== "invalid_scores") throw error;
    throw new Refusal(error.code, `Sample ${index + 1}: ${error.message}`, {
      fields: error.details.fields?.score && {
        [`samples.${index}.score`]: error.message,
      },
    });
  }
}

/** Saves the samples of one table together: one cupping each, or none at all. */
export const createCuppingSession = {
  name: "createCuppingSession",
  method: "POST",
  path: "/cupping-sessions",
  entity: "cuppings",
  op: "create",
  input: z.object({
    ...createCupping.input.pick(SESSION_FIELDS).shape,
    samples: createListSchema(
      createCupping.input.omit(SESSION_FIELDS),
      MAX_SESSION_SAMPLES,
      `A cupping can have up to ${MAX_SESSION_SAMPLES} samples`,
    ).refine((samples) => samples.length > 0, "Add at least one sample"),
  }),
  read: (source, session) =>
    Promise.all(
      listCuppingInputs(session).map((input) =>
        createCupping.read(source, input),
      ),
    ),
  apply(context) {
    const cuppings = listCuppingInputs(context.input).map((input, index) =>
      applySample(context, input, index),
    );
    return { records: { cuppings } };
  },
  describe: ({ input }) =>
    `Add a cupping of ${formatCount(input.samples.length, "sample")}`,
};
