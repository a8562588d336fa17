import { LINE_HEIGHT } from "./drawText.js";

// Both layouts give boxes in points, relative to the label's top left corner.

// The printable area of the smallest labels, for which the sizes below are chosen.
const BASE_AREA = { width: 150, height: 62 };

const MAX_DETAIL_LINES = 4;

// A fourth line would leave the bars too short on a small label.
const MAX_DETAIL_LINES_ABOVE_EAN = 3;

function getLandscapeLayout({ x, y, width, height }, hasEan) {
  const scale = Math.min(width / BASE_AREA.width, height / BASE_AREA.height);
  const nameSize = 9 * scale;
  const batchSize = 6.5 * scale;
  const detailSize = (hasEan ? 6.5 : 7.5) * scale;
  const top = y + nameSize * LINE_HEIGHT + 3 * scale;
  const bodyHeight = y + height - top;
  const qrSize = Math.min(bodyHeight - batchSize - 3 * scale, width / 3);
  const left = x + qrSize + 6 * scale;
  const column = { x: left, width: x + width - left };
  const detailsTop = top - 2 * scale;
  const lineCount = hasEan ? MAX_DETAIL_LINES_ABOVE_EAN : MAX_DETAIL_LINES;
  const eanTop = detailsTop + lineCount * detailSize * LINE_HEIGHT + 2 * scale;
  return {
    name: { x, y, width, size: nameSize, maxLines: 1 },
    qrCode: { x, y: top, size: qrSize },
    batch: { x, y: top + qrSize + 2 * scale, width: qrSize, size: batchSize },
    details: { ...column, y: detailsTop, size: detailSize, lineCount },
    ean: {
      ...column,
      y: eanTop,
      height: Math.min(y + height - eanTop, 44 * scale),
      size: 5.5 * scale,
    },
  };
}

function getPortraitLayout({ x, y, width, height }) {
  const column = { x, width, align: "center" };
  const qrSize = 110;
  return {
    name: { ...column, y, size: 24, maxLines: 2 },
    details: { ...column, y: y + 70, size: 16, lineCount: MAX_DETAIL_LINES },
    qrCode: { x: x + (width - qrSize) / 2, y: y + 150, size: qrSize },
    batch: { ...column, y: y + 160 + qrSize, size: 14 },
    ean: { ...column, y: y + height - 86, height: 86, size: 11 },
  };
}

/** `margin` is the edge of the label that its printer cannot reach. */
export function getBagLabelLayout({ label, margin }, { ean }) {
  const area = {
    ...margin,
    width: label.width - 2 * margin.x,
    height: label.height - 2 * margin.y,
  };
  return area.width > area.height
    ? getLandscapeLayout(area, ean !== null)
    : getPortraitLayout(area);
}
