import bwipjs from "bwip-js";
import QRCode from "qrcode";

const CODE128_QUIET_ZONE_MODULES = 10;
const EAN_QUIET_ZONE_MODULES = 11;
const EAN_SYMBOLOGIES = { 8: "ean8", 12: "upca", 13: "ean13" };
const PRINTABLE_ASCII = /^[ -~]+$/;

// Whole dots of a 203 dpi thermal printer keep the bar widths exact.
const PRINTER_DOT_POINTS = 72 / 203;
const MODULE_WIDTHS = [4, 3, 2].map((dots) => dots * PRINTER_DOT_POINTS);

/** Draws a QR code of `size` points. The caller leaves the quiet zone around it. */
export function drawQrCode(document, text, { x, y, size }) {
  // Each bag has its own code, and bwip-js takes six times as long to encode one.
  const { data: modules, size: columnCount } = QRCode.create(text).modules;
  document
    .save()
    .translate(x, y)
    .scale(size / columnCount);
  modules.forEach((isDark, index) => {
    if (isDark) {
      document.rect(index % columnCount, Math.floor(index / columnCount), 1, 1);
    }
  });
  document.fill("black").restore();
}

/** Draws a symbol with its quiet zones, centered in `box`, unless its bars would be too thin. */
function drawBars(document, symbol, quietZoneModules, box) {
  const { x, y, width, height } = box;
  // The widths alternate between a bar and a space.
  const [{ sbs: widths }] = bwipjs.raw(symbol);
  const moduleCount = widths.reduce((sum, barWidth) => sum + barWidth);
  const maxModuleWidth = width / (moduleCount + 2 * quietZoneModules);
  const moduleWidth = MODULE_WIDTHS.find((points) => points <= maxModuleWidth);
  if (!moduleWidth) return;

  const left = x + (width - moduleCount * moduleWidth) / 2;
  document.save().translate(left, y).scale(moduleWidth, height);
  let offset = 0;
  widths.forEach((barWidth, index) => {
    if (index % 2 === 0) document.rect(offset, 0, barWidth, 1);
    offset += barWidth;
  });
  document.fill("black").restore();
}

/** Draws nothing if `text` is not printable ASCII, or too long for `box`. */
export function drawCode128(document, text, box) {
  if (!PRINTABLE_ASCII.test(text)) return;
  drawBars(
    document,
    { bcid: "code128", text },
    CODE128_QUIET_ZONE_MODULES,
    box,
  );
}

export function drawEan(document, ean, box) {
  const symbol = { bcid: EAN_SYMBOLOGIES[ean.length], text: ean };
  drawBars(document, symbol, EAN_QUIET_ZONE_MODULES, box);
}
