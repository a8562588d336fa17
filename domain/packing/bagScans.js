import { isSoldInBags } from "../bagging/productFields.js";
import { getGrindKey, getProductKey } from "../codes/bagCode.js";
import { formatLabelCode, parseScannedText } from "../codes/labelCode.js";
import { REPEAT_WINDOW_MS } from "../codes/RepeatFilter.js";
import { describeUnknownCode, resolveCode } from "../codes/resolveCode.js";
import { getCoffeeKg, getStockProductId } from "../products/coffee.js";
import { getProductLabel } from "../products/product.js";
import { isVoided } from "../shelf/batch.js";
import { MIN_BATCH_KG } from "../shelf/batchSchemas.js";
import { listSharingProductIds } from "../shelf/shelves.js";
import { getExcessKg, sumKg, sumKgBy } from "../values/kg.js";

// A scan is `{lineId, productId, contents, serial, atMs}`: one bag that is ticked off, with
// the `{batchId, kg}` in it. A product's barcode gives no `contents` and a null `serial`.

const isScannable = (product) =>
  product.isCoffee ? isSoldInBags(product) : product.ean !== null;

/** The lines of bags, and of other goods that have a barcode. */
export const listBagLines = (records, lines) =>
  lines.filter(({ productId }) =>
    isScannable(records.get("products", productId)),
  );

const isScanOf = (scan, line) =>
  scan.lineId === line.id && scan.productId === line.productId;

/** The scans that count for `line`, which may have been shortened since. */
export const listLineScans = (scans, line) =>
  scans.filter((scan) => isScanOf(scan, line)).slice(0, line.qty);

/** The `{batchId, lineId, kg}` statements of the bags whose labels were scanned. */
export function listScanStatements(lines, scans) {
  return lines.flatMap((line) => {
    const contents = listLineScans(scans, line).flatMap(
      (scan) => scan.contents,
    );
    return sumKgBy(contents, "batchId")
      .filter(({ kg }) => kg >= MIN_BATCH_KG)
      .map((item) => ({ ...item, lineId: line.id }));
  });
}

/** A label's top-up with its `batch`, which a device may not have. */
function resolveTopUp(records, topUp) {
  const code = formatLabelCode("batch", topUp.batchNumber);
  return { ...topUp, batch: resolveCode(records, code)?.record };
}

/** The `{product, contents, bag}` that `text` names, or a `problem`. */
function identifyBag(records, text) {
  const match = resolveCode(records, text);
  if (!match) return { problem: describeUnknownCode(text) };
  if (match.type === "product") return { product: match.record, contents: [] };
  if (match.type !== "batch") return { problem: "That is not a bag's label" };
  const batch = match.record;
  const { bag } = parseScannedText(text);
  const productId = listSharingProductIds(records, batch.productId).find(
    (id) => getProductKey(id) === bag?.productKey,
  );
  const product = records.get("products", productId ?? batch.productId);
  const topUps = (bag?.topUps ?? []).map((item) => resolveTopUp(records, item));
  const unknown = topUps.find((topUp) => !topUp.batch);
  if (unknown) return { problem: describeUnknownCode(unknown.batchNumber) };
  const kg = getExcessKg(getCoffeeKg(product), sumKg(topUps));
  const contents = [{ batch, kg }, ...topUps];
  return { product, contents, bag: productId && bag };
}

/** Why the coffee of a scanned bag must not go into an order with `lines`, or null. */
function findCoffeeProblem(records, lines, { product, contents, bag }) {
  const isOrdered = lines.some(
    ({ productId }) =>
      getStockProductId(records.get("products", productId)) ===
      getStockProductId(product),
  );
  if (!isOrdered) {
    const noun = product.isCoffee ? "coffee" : "product";
    return `Wrong ${noun}: ${product.name} is not on this order`;
  }
  for (const { batch } of contents) {
    if (isVoided(batch)) return `${batch.number} was voided`;
    if (batch.isRejected) return `${batch.number} was rejected`;
    if (batch.isHeld) return `${batch.number} is on hold`;
    if (!bag) return `That names ${batch.number}, but no pack size`;
  }
  return null;
}

/** The `{line}` that the bag fills, or a `problem`. */
function findOpenLine(lines, scans, { product, bag }) {
  const label = getProductLabel(product);
  if (!isScannable(product)) return { problem: "That is not a bag's label" };
  const sized = lines.filter(({ productId }) => productId === product.id);
  if (sized.length === 0) {
    return { problem: `Wrong size: ${label} is not on this order` };
  }
  const matching = sized.filter(
    ({ grind }) => !bag || getGrindKey(grind) === bag.grindKey,
  );
  if (matching.length === 0) {
    const grind = bag.grindKey || "whole bean";
    return { problem: `Wrong grind: this bag is ${grind}` };
  }
  const line = matching.find(
    (item) => listLineScans(scans, item).length < item.qty,
  );
  return line ? { line } : { problem: `The order has all its ${label}` };
}

/** Drops a barcode that was read just before the QR code of the same label. */
function dropPairedBarcode(scans, { product, bag }, atMs) {
  const last = scans.at(-1);
  const isPaired =
    bag &&
    last?.serial === null &&
    last.productId === product.id &&
    atMs - last.atMs < REPEAT_WINDOW_MS;
  return isPaired ? scans.slice(0, -1) : scans;
}

/**
 * Ticks off the bag whose label or barcode is `text`. Returns the new `{scans}`,
 * `{isRepeat: true}` for a label that is ticked off already, or a `{problem}` to show.
 */
export function addScan(records, { lines, scans, text, atMs }) {
  const scanned = identifyBag(records, text);
  const coffeeProblem =
    scanned.problem ?? findCoffeeProblem(records, lines, scanned);
  if (coffeeProblem) return { problem: coffeeProblem };
  const { product, contents, bag } = scanned;
  if (bag && scans.some(({ serial }) => serial === bag.serial)) {
    return { isRepeat: true };
  }
  const earlierScans = dropPairedBarcode(scans, scanned, atMs);
  const { line, problem } = findOpenLine(lines, earlierScans, scanned);
  if (problem) return { problem };
  const scan = {
    lineId: line.id,
    productId: product.id,
    contents: contents.map(({ batch, kg }) => ({ batchId: batch.id, kg })),
    serial: bag?.serial ?? null,
    atMs,
  };
  return { scans: [...earlierScans, scan] };
}
