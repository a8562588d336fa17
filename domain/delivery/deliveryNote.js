import { formatPrintedDate, formatPrintedTime } from "../team/printFormat.js";
import { getZonedParts } from "../values/dates.js";
import { listProofs } from "./attempts.js";

/** The `{text, signature}` that make a packing slip a delivery note, or null. */
export function getProofContent(order, roastery) {
  const proof = listProofs(order).at(-1);
  if (!proof) return null;
  const { date, time } = getZonedParts(proof.at, roastery);
  return {
    text: `Received by ${proof.recipientName} on ${formatPrintedDate(date, roastery)} at ${formatPrintedTime(time, roastery)}`,
    signature: proof.signature,
  };
}
