// Both layouts give boxes in points, relative to the label's top left corner.

function getLandscapeLayout({ width, height }) {
  const padding = 12;
  const barcodeTop = height - 44;
  const qrSize = 76;
  const textLeft = qrSize + 2 * padding;
  return {
    qrCode: { x: padding, y: padding, size: qrSize },
    text: { x: textLeft, y: 9, width: width - textLeft - padding },
    textBottom: barcodeTop - 3,
    barcode: { x: 0, y: barcodeTop, width, height: 22 },
    caption: { x: padding, y: barcodeTop + 23, width: width - 2 * padding },
    fontScale: 1,
  };
}

function getPortraitLayout({ width, height }) {
  const padding = 18;
  const qrSize = 150;
  const barcodeTop = height - 88;
  const column = { x: padding, width: width - 2 * padding, align: "center" };
  return {
    qrCode: { x: (width - qrSize) / 2, y: 24, size: qrSize },
    text: { ...column, y: qrSize + 40 },
    textBottom: barcodeTop - 4,
    barcode: { x: 0, y: barcodeTop, width, height: 52 },
    caption: { ...column, y: barcodeTop + 55 },
    fontScale: 1.6,
  };
}

export function getLabelLayout(box) {
  return box.width > box.height
    ? getLandscapeLayout(box)
    : getPortraitLayout(box);
}
