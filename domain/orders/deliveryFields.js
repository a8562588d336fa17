import {
  MAX_ADDRESS_LENGTH,
  MAX_CODE_LENGTH,
  MAX_NOTE_LENGTH,
} from "../limits.js";
import { pickCurrentFields } from "../records/editTimes.js";
import {
  createDateSchema,
  createNullableTextSchema,
} from "../values/schemas.js";
import { editFollowUps } from "./followUp.js";
import { reviseOrder } from "./orderRevision.js";

/** The fields that can still change after confirming. The later edit of each wins. */
export const DELIVERY_FIELDS = {
  dueDate: createDateSchema("Due date").nullable().optional(),
  note: createNullableTextSchema("Note", MAX_NOTE_LENGTH).optional(),
  poNumber: createNullableTextSchema("PO number", MAX_CODE_LENGTH).optional(),
  // Null is the customer's own name or address.
  shipToName: createNullableTextSchema("Recipient").optional(),
  shipToAddress: createNullableTextSchema(
    "Address",
    MAX_ADDRESS_LENGTH,
  ).optional(),
};

export const DELIVERY_FIELD_NAMES = Object.keys(DELIVERY_FIELDS);

/** The records of an edit of a confirmed order's delivery fields. */
export function editDeliveryFields(order, changes, context) {
  const { fields, editTimes } = pickCurrentFields(context, order.id, changes);
  const edits = { ...fields, editedVersion: order.version + 1 };
  const edited = reviseOrder(order, "edited", edits, context);
  const followUps = editFollowUps(order, fields, context);
  return { orders: [edited, ...followUps], editTimes: [editTimes] };
}
