import {
  countLabelsPerPage,
  getLabelBox,
} from "@drumside/domain/labels/labelFormats.js";
import { drawCode128, drawQrCode } from "./barcodes.js";
import { drawText, LINE_HEIGHT } from "./drawText.js";
import { getLabelLayout } from "./labelLayouts.js";
import { renderPdf } from "./renderPdf.js";

function drawDescription(document, content, { text, textBottom, fontScale }) {
  const subtitleTop = drawText(document, content.title, {
    ...text,
    size: 18 * fontScale,
    minSize: 8 * fontScale,
    maxLines: 1,
    isBold: true,
  });
  const detailsTop = drawText(document, content.subtitle, {
    ...text,
    y: subtitleTop,
    size: 11 * fontScale,
    minSize: 9 * fontScale,
    maxLines: 2,
    isBold: true,
  });
  const detailSize = 8 * fontScale;
  drawText(document, content.details, {
    ...text,
    y: detailsTop + 2,
    size: detailSize,
    maxLines: Math.floor(
      (textBottom - detailsTop) / (detailSize * LINE_HEIGHT),
    ),
  });
}

function drawRecordLabel(document, content, format) {
  const layout = getLabelLayout(format.label);
  drawQrCode(document, content.barcodeText, layout.qrCode);
  drawDescription(document, content, layout);
  drawCode128(document, content.barcodeText, layout.barcode);
  drawText(document, content.code, {
    ...layout.caption,
    size: 8 * layout.fontScale,
    minSize: 4,
    maxLines: 1,
    align: "center",
  });
}

/** Resolves to a PDF with one label for each of `contents`. */
export function renderLabels(contents, options) {
  const {
    format,
    startPosition,
    roastery,
    drawLabel = drawRecordLabel,
  } = options;
  const size = [format.page.width, format.page.height];
  return renderPdf({ title: "Labels", size, roastery }, (document) => {
    for (const [index, content] of contents.entries()) {
      const slotIndex =
        (startPosition - 1 + index) % countLabelsPerPage(format);
      if (index === 0 || slotIndex === 0) document.addPage();
      const { x, y } = getLabelBox(format, slotIndex);
      document.save().translate(x, y);
      drawLabel(document, content, format);
      document.restore();
    }
  });
}
