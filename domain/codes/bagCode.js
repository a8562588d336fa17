// A bag's QR code is "rc:bag:<batch number>:<product key>:<serial>:<grind>".
const BAG_CODE = /^rc:bag:([^:]+):([0-9a-f]{8}):([0-9a-z]+):([^]*)$/i;

// Longer text would make the QR code too dense for the smallest label.
const MAX_GRIND_LENGTH = 24;

/** Tells the packs of one coffee apart. Unlike a SKU, it never changes. */
export const getProductKey = (productId) => productId.slice(0, 8);

/** The form of `grind` in a code, which is empty for whole bean. */
export const getGrindKey = (grind) =>
  [...(grind ?? "").toLowerCase()].slice(0, MAX_GRIND_LENGTH).join("").trim();

/** `serial` differs for each label, so that one bag is not counted twice. */
export function formatBagCode({ batchNumber, productId, serial, grind }) {
  const productKey = getProductKey(productId);
  return `rc:bag:${batchNumber}:${productKey}:${serial}:${getGrindKey(grind)}`;
}

/** Returns `{batchNumber, productKey, serial, grindKey}`, or null for other text. */
export function parseBagCode(text) {
  const match = text.match(BAG_CODE);
  if (!match) return null;
  const [, batchNumber, productKey, serial, grind] = match;
  return {
    batchNumber,
    productKey: productKey.toLowerCase(),
    serial: serial.toLowerCase(),
    grindKey: getGrindKey(grind),
  };
}
