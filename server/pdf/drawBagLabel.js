import { getBagLabelLayout } from "./bagLabelLayouts.js";
import { drawEan, drawQrCode } from "./barcodes.js";
import { drawText, LINE_HEIGHT } from "./drawText.js";

function drawLine(document, text, box) {
  const minSize = box.size * 0.7;
  return drawText(document, text, { minSize, maxLines: 1, ...box });
}

function drawDetails(document, content, box) {
  const { netWeight, grind, roastDate, bestBefore, topUps } = content;
  const otherBatches = topUps.map(({ batchNumber }) => batchNumber).join(", ");
  const lines = [
    `${netWeight} · ${grind}`,
    `Roasted ${roastDate}${otherBatches && `, with ${otherBatches}`}`,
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
