import { normalizeCode } from "../codes/normalizeCode.js";
import { cancelLinkedOrder } from "./orderRevision.js";

// A change to a confirmed order's lines makes a new order, its next version.
// `replacedByOrderId` leads forward, and `replacesOrderId` back.

/** Loads the order `id` and its later versions. Resolves to the last. */
export async function readCurrentVersion(source, id) {
  const [order] = await source.load("orders", [id]);
  return order?.replacedByOrderId
    ? readCurrentVersion(source, order.replacedByOrderId)
    : order;
}

/** The last version of `order` that `records` hold. */
export function findCurrentVersion(records, order) {
  const next = records.get("orders", order.replacedByOrderId);
  return next ? findCurrentVersion(records, next) : order;
}

/** Loads what `listWaitingChanges` reads. */
export async function readWaitingChanges(source, order) {
  if (!order) return;
  const [[earlier]] = await Promise.all([
    source.load("orders", [order.replacesOrderId]),
    source.loadBy("orders", "replacesOrderId", [order.id]),
  ]);
  await readWaitingChanges(source, earlier);
}

/** The drafts that would replace `order` or one of its earlier versions. */
export function listWaitingChanges(records, order) {
  if (order.status !== "confirmed") return [];
  const drafts = [];
  let version = order;
  while (version) {
    const replacements = records.findBy(
      "orders",
      "replacesOrderId",
      version.id,
    );
    drafts.push(...replacements.filter(({ status }) => status === "draft"));
    version = records.get("orders", version.replacesOrderId);
  }
  return drafts;
}

/** The waiting changes of `order`, cancelled because it is about to be. */
export const cancelWaitingChanges = (order, context) =>
  listWaitingChanges(context.records, order).map((draft) =>
    cancelLinkedOrder(draft, context),
  );

export const hasWaitingChange = (records, order) =>
  listWaitingChanges(records, order).length > 0;

function formatVersionNumber({ number, revision }, nextRevision) {
  const suffixLength = revision > 1 ? `-${revision}`.length : 0;
  return `${number.slice(0, number.length - suffixLength)}-${nextRevision}`;
}

/** Loads what `takeVersionNumber` reads. */
export async function readVersionNumber(source, order) {
  for (let revision = order.revision + 1; ; revision++) {
    const key = normalizeCode(formatVersionNumber(order, revision));
    const holders = await source.loadBy("orders", "numberKey", [key]);
    if (holders.length === 0) return;
  }
}

/** The `{number, revision}` of the next version: the first suffix that is free. */
export function takeVersionNumber(records, order) {
  if (!order.number) return { number: null, revision: order.revision + 1 };
  for (let revision = order.revision + 1; ; revision++) {
    const number = formatVersionNumber(order, revision);
    const holders = records.findBy(
      "orders",
      "numberKey",
      normalizeCode(number),
    );
    if (holders.length === 0) return { number, revision };
  }
}
