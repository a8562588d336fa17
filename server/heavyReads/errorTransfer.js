import { Refusal } from "@drumside/domain/changes/Refusal.js";
import pg from "pg";

// A message between threads keeps neither an error's class nor its own fields,
// and `translateError` needs both.

const ERROR_CLASSES = { Refusal, DatabaseError: pg.DatabaseError };

export const serializeError = (error) => ({
  className: error.constructor.name,
  fields: { ...error, message: error.message, stack: error.stack },
});

export function deserializeError({ className, fields }) {
  const ErrorClass = ERROR_CLASSES[className] ?? Error;
  return Object.assign(new ErrorClass(), fields);
}
