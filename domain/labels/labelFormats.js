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

function defineRoll(name, description, size, margin) {
  const grid = { columnCount: 1, rowCount: 1, columnGap: 0 };
  return { name, description, page: size, label: size, ...grid, margin };
}

const WIDE_MARGIN = { x: 12, y: 12 };

/** A bag's label also fits small stationery. `margin` is the edge that stays blank. */
export const BAG_LABEL_FORMATS = {
  roll57x32: defineRoll(
    "Roll, 57 × 32 mm",
    "2¼ × 1¼ in, such as Dymo 11354 or 30334",
    { width: 2.25 * INCH, height: 1.25 * INCH },
    { x: 5, y: 5 },
  ),
  roll62x29: defineRoll(
    "Roll, 62 × 29 mm",
    "Such as Brother DK-11209",
    { width: 62 * MM, height: 29 * MM },
    { x: 5, y: 3 * MM },
  ),
  roll89x36: defineRoll(
    "Roll, 89 × 36 mm",
    "3½ × 1.4 in, such as Dymo 99012 or 30321",
    { width: 89 * MM, height: 36 * MM },
    { x: 18, y: 6 },
  ),
  roll4x6: {
    ...LABEL_FORMATS.roll4x6,
    name: "Roll, 4 × 6 in",
    margin: { x: 18, y: 24 },
  },
  a4Small: {
    name: "A4, 21 labels",
    description: "63.5 × 38.1 mm, such as Avery L7160",
    page: LABEL_FORMATS.a4.page,
    label: { width: 63.5 * MM, height: 38.1 * MM },
    columnCount: 3,
    rowCount: 7,
    columnGap: 2.5 * MM,
    margin: { x: 8, y: 8 },
  },
  a4: { ...LABEL_FORMATS.a4, name: "A4, 10 labels", margin: WIDE_MARGIN },
  letterSmall: {
    name: "Letter, 30 labels",
    description: "2⅝ × 1 in, such as Avery 5160",
    page: LABEL_FORMATS.letter.page,
    label: { width: 2.625 * INCH, height: INCH },
    columnCount: 3,
    rowCount: 10,
    columnGap: INCH / 8,
    margin: { x: 8, y: 5 },
  },
  letter: {
    ...LABEL_FORMATS.letter,
    name: "Letter, 10 labels",
    margin: WIDE_MARGIN,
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
