import { SIGNATURE_BOX } from "@drumside/domain/delivery/signature.js";
import { drawText } from "../pdf/drawText.js";

const SIGNATURE_SCALE = 0.35;
const SIGNATURE_HEIGHT = SIGNATURE_BOX.height * SIGNATURE_SCALE;

/** The most that `drawProof` needs, in points. */
export const PROOF_HEIGHT = SIGNATURE_HEIGHT + 80;

/** Draws who received the order and their signature. `textOptions` give the position. */
export function drawProof(document, { text, signature }, textOptions) {
  const y = drawText(document, text, { ...textOptions, isBold: true });
  if (!signature) return;
  document
    .save()
    .translate(textOptions.x, y + 8)
    .scale(SIGNATURE_SCALE)
    .path(signature)
    .lineWidth(4)
    .lineCap("round")
    .lineJoin("round")
    .stroke("black")
    .restore();
}
