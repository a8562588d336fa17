import { z } from "zod";

// The domain checks some lengths first and pipes into the schema that matters.
function describePipeTarget({ zodSchema, jsonSchema }) {
  const isSameType =
    zodSchema instanceof z.ZodPipe && zodSchema.in.type === zodSchema.out.type;
  if (isSameType) Object.assign(jsonSchema, convertSchema(zodSchema.out));
}

/** The JSON Schema of the values that a zod schema accepts. */
export function convertSchema(schema) {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io: "input",
    unrepresentable: "any",
    override(context) {
      describePipeTarget(context);
      // A format says the same as zod's long pattern for it.
      if (context.jsonSchema.format) delete context.jsonSchema.pattern;
    },
  });
  return jsonSchema;
}
