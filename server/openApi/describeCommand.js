import { envelopeSchema } from "@drumside/domain/changes/parseChange.js";
import { sentenceCase } from "change-case";
import { listPathParameters } from "./pathParameters.js";
import { changeResultSchema } from "./responseSchemas.js";

/** The route config of a command, in the form that `buildOpenApi` reads. */
export function describeCommand({ name, path, input, requiresClientId }) {
  const pathMask = Object.fromEntries(
    listPathParameters(path).map((parameter) => [parameter, true]),
  );
  const envelope = requiresClientId
    ? envelopeSchema.required({ clientId: true })
    : envelopeSchema;
  // zod cannot pick from an object that has refinements.
  const fields = envelope.extend(input.shape);
  return {
    operationId: name,
    summary: sentenceCase(name),
    params: fields.pick(pathMask),
    body: fields.omit(pathMask),
    response: changeResultSchema,
  };
}
