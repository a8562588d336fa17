import { z } from "zod";
import { formatLabelCode } from "../codes/labelCode.js";
import { getProofContent } from "../delivery/deliveryNote.js";
import { getRecipient } from "../delivery/getRecipient.js";
import { isDeliveryCharge } from "../orders/deliveryCharge.js";
import { describeShortLine } from "../orders/describeShortLine.js";
import { getGrindLabel } from "../orders/orderLines.js";
import { findShortLine, listSentSubstitutes } from "../orders/sentLines.js";
import { formatQuantity, getProductLabel } from "../products/product.js";
import { formatPrintedDate } from "../team/printFormat.js";
import { createListSchema, idSchema } from "../values/schemas.js";

const MAX_PACKING_SLIPS = 500;

export const packingSlipRequestSchema = z.object({
  orderIds: createListSchema(
    idSchema,
    MAX_PACKING_SLIPS,
    `One file can have up to ${MAX_PACKING_SLIPS} packing slips`,
  ).refine((orderIds) => orderIds.length > 0, "Choose at least one order"),
});

function listRoastDates(records, order, line) {
  const dates = order.allocations
    .filter(({ lineId }) => lineId === line.id)
    .flatMap(
      ({ batchId }) => records.get("roastedStock", batchId)?.roastDate ?? [],
    );
  return [...new Set(dates)].sort();
}

function buildSlipLine(records, order, line, remark) {
  const product = records.get("products", line.productId);
  return {
    quantity: formatQuantity(line.qty, product),
    product: [getProductLabel(product), remark].filter(Boolean).join("\n"),
    grind: product.isCoffee ? getGrindLabel(line) : "",
    roastDates: listRoastDates(records, order, line),
  };
}

/** The row of an ordered line with what was packed, and then its substitute's. */
function listSlipLines(records, order, line) {
  const shortLine = findShortLine(order, line);
  if (!shortLine) {
    const remark = line.mark === "sample" && "Sample";
    return [buildSlipLine(records, order, line, remark)];
  }
  const product = records.get("products", line.productId);
  const packed = { ...line, qty: shortLine.packedQty };
  const remark = describeShortLine(line, shortLine, product);
  const substituteRemark = `Instead of ${getProductLabel(product)}`;
  return [
    buildSlipLine(records, order, packed, remark),
    ...listSentSubstitutes(order, line).map((sent) =>
      buildSlipLine(records, order, sent, substituteRemark),
    ),
  ];
}

/** The texts of an order's packing slip. Roast dates are known once it is packed. */
export function getPackingSlipContent(records, order, roastery) {
  const { name, address, phone } = getRecipient(records, order);
  const formatDate = (date) => formatPrintedDate(date, roastery);
  return {
    number: order.number,
    barcodeText: formatLabelCode("order", order.code),
    dueDate: formatDate(order.dueDate),
    customerName: name,
    address: [address, phone].filter(Boolean).join("\n"),
    note: order.note,
    poNumber: order.poNumber,
    lines: order.lines
      .filter((line) => !isDeliveryCharge(line))
      .flatMap((line) => listSlipLines(records, order, line))
      .map((line) => ({
        ...line,
        roastDates: line.roastDates.map(formatDate).join("\n"),
      })),
    proof: getProofContent(order, roastery),
  };
}
