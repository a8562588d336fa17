import { formatPoNumber } from "@drumside/domain/orders/orderIdentity.js";
import {
  getPrintCountry,
  usesLetterPaper,
} from "@drumside/domain/team/printFormat.js";
import { drawQrCode } from "../pdf/barcodes.js";
import { drawText, layOutText, LINE_HEIGHT } from "../pdf/drawText.js";
import { renderPdf } from "../pdf/renderPdf.js";
import { drawProof, PROOF_HEIGHT } from "./drawProof.js";

// All lengths are in points. The content fits both A4 and Letter.
const MARGIN = 48;
const CONTENT_WIDTH = 500;
const QR_SIZE = 84;
const ROW_PADDING = 7;
const BODY = { x: MARGIN, width: CONTENT_WIDTH, size: 10 };
const BESIDE_QR_CODE = { ...BODY, width: CONTENT_WIDTH - QR_SIZE - 24 };

const COLUMNS = [
  { field: "quantity", x: MARGIN, width: 55 },
  { field: "product", x: MARGIN + 60, width: 225 },
  { field: "grind", x: MARGIN + 295, width: 110 },
  { field: "roastDates", x: MARGIN + 415, width: 85 },
];

const COLUMN_TITLES = {
  quantity: "Qty",
  product: "Product",
  grind: "Grind",
  roastDates: "Roasted",
};

// Every draw function returns the y coordinate below what it drew.

function drawHeader(document, slip, roastery) {
  drawQrCode(document, slip.barcodeText, {
    x: MARGIN + CONTENT_WIDTH - QR_SIZE,
    y: MARGIN,
    size: QR_SIZE,
  });
  const title = slip.proof ? "Delivery note" : "Packing slip";
  const blocks = [
    { text: roastery.name, size: 12, gap: 0 },
    { text: `${title} ${slip.number}`, size: 20, isBold: true, gap: 4 },
    { text: slip.dueDate && `Due ${slip.dueDate}`, gap: 2 },
    { text: slip.poNumber && `Your ${formatPoNumber(slip.poNumber)}`, gap: 2 },
    { text: slip.customerName, size: 13, isBold: true, gap: 30 },
    { text: slip.address, size: 11, minSize: 7, maxLines: 14, gap: 2 },
  ];
  let y = MARGIN;
  for (const { text, gap, ...style } of blocks) {
    if (text) {
      y = drawText(document, text, { ...BESIDE_QR_CODE, ...style, y: y + gap });
    }
  }
  return y + 20;
}

/** Starts a new page unless `height` fits below `y`. */
function reserveHeight(document, slip, y, height) {
  if (y + height <= document.page.height - MARGIN) return y;
  document.addPage();
  const options = { ...BODY, y: MARGIN, isBold: true };
  return drawText(document, `${slip.number}, continued`, options) + ROW_PADDING;
}

function drawRow(document, slip, cells, { y, isBold }) {
  const getOptions = (column) => ({ ...BODY, ...column, isBold, maxLines: 40 });
  const cellHeights = COLUMNS.map(
    (column) =>
      layOutText(document, cells[column.field], getOptions(column)).height,
  );
  const height = Math.max(...cellHeights) + 2 * ROW_PADDING;
  const top = reserveHeight(document, slip, y, height);
  for (const column of COLUMNS) {
    drawText(document, cells[column.field], {
      ...getOptions(column),
      y: top + ROW_PADDING,
    });
  }
  document
    .rect(MARGIN, top + height, CONTENT_WIDTH, isBold ? 1 : 0.25)
    .fill("black");
  return top + height;
}

function drawNote(document, slip, top) {
  const lineHeight = BODY.size * LINE_HEIGHT;
  let y = reserveHeight(document, slip, top, 2 * lineHeight);
  y = drawText(document, "Note", { ...BODY, y, isBold: true });
  for (const line of layOutText(document, slip.note, BODY).lines) {
    y = drawText(document, line, {
      ...BODY,
      y: reserveHeight(document, slip, y, lineHeight),
    });
  }
  return y;
}

/** Resolves to one PDF in which each of `slips` starts a page. */
export function renderPackingSlips(slips, roastery) {
  const size = usesLetterPaper(getPrintCountry(roastery)) ? "LETTER" : "A4";
  return renderPdf({ title: "Packing slips", size, roastery }, (document) => {
    for (const slip of slips) {
      document.addPage();
      let y = drawHeader(document, slip, roastery);
      y = drawRow(document, slip, COLUMN_TITLES, { y, isBold: true });
      for (const line of slip.lines) {
        y = drawRow(document, slip, line, { y });
      }
      if (slip.note) y = drawNote(document, slip, y + 20);
      if (slip.proof) {
        y = reserveHeight(document, slip, y + 20, PROOF_HEIGHT);
        drawProof(document, slip.proof, { ...BODY, y });
      }
    }
  });
}
