import { isDeliveryCharge } from "@drumside/domain/orders/deliveryCharge.js";
import { listSentLines } from "@drumside/domain/orders/sentLines.js";
import { describeLine } from "../standing/describeLine.js";

/** One text for each line that is in the box. */
export const describeContents = (records, order) =>
  listSentLines(order)
    .filter((line) => !isDeliveryCharge(line))
    .map((line) => describeLine(records, line));
