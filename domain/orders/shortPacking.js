import isDeepEqual from "fast-deep-equal";
import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { readCustomerPrices } from "../customers/customerPrices.js";
import { MAX_LINE_QUANTITY, MAX_ORDER_LINES } from "../limits.js";
import {
  createIntegerSchema,
  createListSchema,
  idSchema,
} from "../values/schemas.js";
import { readNewOrder } from "./buildOrder.js";
import { isDeliveryCharge } from "./deliveryCharge.js";
import { buildFollowUp, deriveFollowUpId } from "./followUp.js";
import { describeOrder } from "./orderIdentity.js";
import { calculateNetTotal, lineSchema } from "./orderLines.js";
import { packLine } from "./packLine.js";

// An order's `shortLines` are `{lineId, packedQty, remainder, substitute}`. The
// remainder is "follow", "drop" or "substitute", which has `{productId, qty}`.

const remainderSchema = z.enum(
  ["follow", "drop"],
  "Choose what happens to the rest",
);

const packedLineSchema = z.object({
  lineId: idSchema,
  qty: createIntegerSchema("Packed quantity", {
    min: 0,
    max: MAX_LINE_QUANTITY,
  }),
  remainder: remainderSchema.optional(),
  substitute: z
    .object({
      productId: lineSchema.shape.productId,
      qty: lineSchema.shape.qty.nullish(),
      unitPrice: lineSchema.shape.unitPrice.optional(),
    })
    .nullish()
    .describe("Sent in place of the rest, by default at the customer's price"),
});

export const SHORT_PACKING_FIELDS = {
  packed: createListSchema(packedLineSchema, MAX_ORDER_LINES)
    .optional()
    .describe("A line that is not listed was packed in full"),
  remainder: remainderSchema
    .optional()
    .describe("For each short line that has no remainder of its own"),
};

export const listSubstitutes = ({ packed = [] }) =>
  packed.flatMap(({ substitute }) => substitute ?? []);

/** Loads what `packShort` reads. */
export function readShortPacking(source, order, input) {
  const { customerId } = order;
  const substitutes = listSubstitutes(input);
  return Promise.all([
    readCustomerPrices(source, customerId, substitutes),
    readNewOrder(source, {
      id: deriveFollowUpId(order),
      customerId,
      lines: [...order.lines, ...substitutes],
    }),
  ]);
}

function findOrderedLine(order, { lineId, qty }, index) {
  const line = order.lines.find(({ id }) => id === lineId);
  if (!line) {
    throw new Refusal("unknown_line", "This order has no such line");
  }
  if (qty > line.qty) {
    const message = `Only ${line.qty} ${line.qty === 1 ? "was" : "were"} ordered`;
    throw createFieldRefusal("invalid_input", `packed.${index}.qty`, message);
  }
  return line;
}

function buildShortLine(line, item, defaultRemainder) {
  const substitute = item.substitute
    ? {
        productId: item.substitute.productId,
        qty: item.substitute.qty ?? line.qty - item.qty,
      }
    : null;
  const remainder = substitute
    ? "substitute"
    : (item.remainder ?? defaultRemainder);
  if (!remainder) {
    const message = "Choose what happens to the rest";
    throw createFieldRefusal("invalid_input", "remainder", message);
  }
  return { lineId: line.id, packedQty: item.qty, remainder, substitute };
}

/** The `shortLines` that `input` states, in the order of the lines. */
function listShortLines(order, { packed = [], remainder }) {
  const orderedLines = packed.map((item, index) =>
    findOrderedLine(order, item, index),
  );
  if (new Set(orderedLines).size < packed.length) {
    throw new Refusal("invalid_input", "A line is listed twice");
  }
  return order.lines.flatMap((line) => {
    const item = packed[orderedLines.indexOf(line)];
    return item?.qty < line.qty ? buildShortLine(line, item, remainder) : [];
  });
}

/** Refuses a packing that contradicts the one that `order` already has. */
export function assertPackedAlike(order, { records, input }) {
  if (isDeepEqual(listShortLines(order, input), order.shortLines)) return;
  throw new Refusal(
    "packed_differently",
    `${describeOrder(records, order.id)} had already been packed with other quantities. Check the box against the order.`,
  );
}

/** Returns `order` with what `context.input` says was packed, and its `followUps`. */
export function packShort(order, context) {
  const shortLines = listShortLines(order, context.input);
  if (shortLines.length === 0) return { order, followUps: [] };
  const results = order.lines.map((line) => {
    const shortLine = shortLines.find(({ lineId }) => lineId === line.id);
    return packLine(order, line, shortLine, context);
  });
  const sentLines = results.flatMap((result) => result.sentLines);
  const owedLines = results.flatMap((result) => result.owedLines);
  if (sentLines.every(isDeliveryCharge)) {
    throw new Refusal(
      "nothing_packed",
      "Nothing is packed. Leave the order until there is something to send.",
    );
  }
  const followUps =
    owedLines.length > 0 ? [buildFollowUp(order, owedLines, context)] : [];
  return {
    order: {
      ...order,
      shortLines,
      sentLines,
      netTotal: calculateNetTotal(sentLines),
      followUpOrderId: followUps[0]?.id ?? order.followUpOrderId,
    },
    followUps,
  };
}
