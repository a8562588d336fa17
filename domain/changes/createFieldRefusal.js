import { Refusal } from "./Refusal.js";

/** A Refusal whose message a form shows beside the input at path `field`. */
export function createFieldRefusal(code, field, message) {
  return new Refusal(code, message, { fields: { [field]: message } });
}
