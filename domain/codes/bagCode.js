// A bag's QR code is "rc:bag:<batch number>:<product key>:<serial>:<grind>". Each
// batch that topped the bag up adds "+<batch number>=<kg>" to the first number.
const BAG_CODE =
  /^rc:bag:([^:+]+)((?:\+[^:+=]+=\d+(?:\.\d+)?)*):([0-9a-f]{8}):([0-9a-z]+):([^]*)$/i;

// Longer text would make the QR code too dense for the smallest label.
const MAX_GRIND_LENGTH = 24;

/** Tells the packs of one coffee apart. Unlike a SKU, it never changes. */
export const getProductKey = (productId) => productId.slice(0, 8);

/** The form of `grind` in a code, which is empty for whole bean. */
export const getGrindKey = (grind) =>
  [...(grind ?? "").toLowerCase()].slice(0, MAX_GRIND_LENGTH).join("").trim();

/** `serial` differs for each label, so that one bag is not counted twice. */
export function formatBagCode({
  batchNumber,
  topUps = [],
  productId,
  serial,
  grind,
}) {
  const productKey = getProductKey(productId);
  const batches = [
    batchNumber,
    ...topUps.map((topUp) => `${topUp.batchNumber}=${topUp.kg}`),
  ];
  return `rc:bag:${batches.join("+")}:${productKey}:${serial}:${getGrindKey(grind)}`;
}

function parseTopUp(text) {
  const [batchNumber, kg] = text.split("=");
  return { batchNumber, kg };
}

/** Returns `{batchNumber, topUps, productKey, serial, grindKey}`, or null for other text. */
export function parseBagCode(text) {
  const match = text.match(BAG_CODE);
  if (!match) return null;
  const [, batchNumber, topUpText, productKey, serial, grind] = match;
  return {
    batchNumber,
    topUps: topUpText.split("+").slice(1).map(parseTopUp),
    productKey: productKey.toLowerCase(),
    serial: serial.toLowerCase(),
    grindKey: getGrindKey(grind),
  };
}
