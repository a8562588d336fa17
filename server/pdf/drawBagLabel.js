import { getBagLabelLayout } from "./bagLabelLayouts.js";
import { drawEan, drawQrCode } from "./barcodes.js";
import { drawText, LINE_HEIGHT } from "./drawText.js";

function drawLine(document, text, box) {
  const minSize = box.size * 0.7;
  return drawText(document, text, { minSize, maxLines: 1, ...box });
}

/** The batches that topped a bag up get a line of their own where there is room. */
function listRoastLines({ roastDate, topUps }, availableLineCount) {
  const roastLine = `Roasted ${roastDate}`;
  if (topUps.length === 0) return [roastLine];
  const otherBatches = topUps.map(({ batchNumber }) => batchNumber).join(", ");
  return availableLineCount > 1
    ? [`${roastLine},`, `with ${otherBatches}`]
    : [`${roastLine}, with ${otherBatches}`];
}

function drawDetails(document, content, { lineCount, ...box }) {
  const { netWeight, grind, bestBefore } = content;
  const lines = [
    `${netWeight} · ${grind}`,
    ...listRoastLines(content, lineCount - (bestBefore ? 2 : 1)),
    bestBefore && `Best before ${bestBefore}`,
  ];
  lines.filter(Boolean).forEach((line, index) => {
    const y = box.y + index * box.size * LINE_HEIGHT;
    drawLine(document, line, { ...box, y, isBold: index === 0 });
  });
}

function drawEanWithDigits(document, ean, box) {
  const height = box.height - box.size * LINE_HEIGHT;
  drawEan(document, ean, { ...box, height });
  drawLine(document, ean, { ...box, y: box.y + height, align: "center" });
}

/** `content` is that of `getBagLabelContent`, with the QR code's `barcodeText`. */
export function drawBagLabel(document, content, format) {
  const layout = getBagLabelLayout(format, content);
  drawLine(document, content.name, { ...layout.name, isBold: true });
  drawDetails(document, content, layout.details);
  drawQrCode(document, content.barcodeText, layout.qrCode);
  drawLine(document, content.batchNumber, {
    ...layout.batch,
    isBold: true,
    align: "center",
  });
  if (content.ean) drawEanWithDigits(document, content.ean, layout.ean);
}
