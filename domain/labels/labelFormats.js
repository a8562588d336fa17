const INCH = 72;
const MM = INCH / 25.4;

/** Label stationery, in PDF points. The grid of labels is centered on the page. */
export const LABEL_FORMATS = {
  a4: {
    name: "A4",
    description: "10 labels of 99.1 × 57 mm on each sheet",
    page: { width: 210 * MM, height: 297 * MM },
    label: { width: 99.1 * MM, height: 57 * MM },
    columnCount: 2,
    rowCount: 5,
    columnGap: 2.5 * MM,
  },
  letter: {
    name: "Letter",
    description: "10 labels of 4 × 2 inches on each sheet",
    page: { width: 8.5 * INCH, height: 11 * INCH },
    label: { width: 4 * INCH, height: 2 * INCH },
    columnCount: 2,
    rowCount: 5,
    columnGap: (3 / 16) * INCH,
  },
  roll4x6: {
    name: "4 × 6 in",
    description: "One label on each page, for a roll printer",
    page: { width: 4 * INCH, height: 6 * INCH },
    label: { width: 4 * INCH, height: 6 * INCH },
    columnCount: 1,
    rowCount: 1,
    columnGap: 0,
  },
};

export const countLabelsPerPage = (format) =>
  format.columnCount * format.rowCount;

/** The `{x, y, width, height}` of a page's label. Slots run across, then down. */
export function getLabelBox(format, slotIndex) {
  const { page, label, columnCount, rowCount, columnGap } = format;
  const columnPitch = label.width + columnGap;
  const left = (page.width - columnCount * columnPitch + columnGap) / 2;
  const top = (page.height - rowCount * label.height) / 2;
  return {
    ...label,
    x: left + (slotIndex % columnCount) * columnPitch,
    y: top + Math.floor(slotIndex / columnCount) * label.height,
  };
}
