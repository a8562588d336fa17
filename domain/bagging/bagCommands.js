import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { MAX_CODE_LENGTH, MAX_LINE_QUANTITY } from "../limits.js";
import { getProductLabel } from "../products/product.js";
import { requireRecord } from "../records/guards.js";
import {
  countWholeBags,
  createBag,
  getBagCount,
  getLooseKg,
  weighBags,
} from "../shelf/bags.js";
import { describeBatch, requireBatch } from "../shelf/batch.js";
import {
  defineBatchCommand,
  isLate,
  logMovement,
} from "../shelf/batchCommand.js";
import { listSharingProductIds } from "../shelf/shelves.js";
import {
  createIdSchema,
  createIntegerSchema,
  createNullableTextSchema,
} from "../values/schemas.js";

/** The bag that `input` names. Stocked bags count even if their product has changed. */
function requireBag(records, batch, { productId, grind }) {
  const stocked = batch.bags.find((item) => item.productId === productId);
  if (stocked) return { productId, grind, unitKg: stocked.unitKg };
  const bag = createBag(requireRecord(records, "products", productId), grind);
  if (
    !bag ||
    !listSharingProductIds(records, batch.productId).includes(productId)
  ) {
    const message = "Choose a pack size of this coffee";
    throw createFieldRefusal("wrong_coffee", "productId", message);
  }
  return bag;
}

/** `limit` is the `{getMaxQty, describe}` that refuses a change which is not late. */
function defineBagCommand({
  name,
  path,
  verb,
  minQty = 1,
  limit,
  ...movement
}) {
  return defineBatchCommand({
    name,
    path,
    fields: {
      productId: createIdSchema("Choose a pack size"),
      qty: createIntegerSchema("Bags", { min: minQty, max: MAX_LINE_QUANTITY }),
      // Null is whole bean.
      grind: createNullableTextSchema("Grind", MAX_CODE_LENGTH).default(null),
    },
    apply(context) {
      const { records, input } = context;
      const batch = requireBatch(records, input.id);
      const bag = requireBag(records, batch, input);
      const maxQty = limit?.getMaxQty(batch, bag) ?? Infinity;
      if (input.qty > maxQty && !isLate(context, batch.id)) {
        const message = limit.describe(maxQty);
        throw createFieldRefusal("negative_stock", "qty", message);
      }
      const kg = weighBags(bag, input.qty);
      return logMovement({ ...movement, kg, bag }, context);
    },
    describe({ input, records }) {
      const product = records.get("products", input.productId);
      const label = product ? getProductLabel(product) : "coffee";
      return `${verb} ${input.qty} × ${label} of ${describeBatch(records, input.id)}`;
    },
  });
}

const LOOSE_LIMIT = {
  getMaxQty: (batch, bag) => countWholeBags(bag, getLooseKg(batch)),
  describe: (qty) =>
    `The batch has loose coffee for ${qty}. If it has more, weigh it first`,
};

const STOCKED_LIMIT = {
  getMaxQty: (batch, bag) => getBagCount(batch.bags, bag),
  describe: (qty) => `The batch has ${qty} of these`,
};

export const bagBatch = defineBagCommand({
  name: "bagBatch",
  path: "bag",
  verb: "Bag",
  type: "bag",
  event: "bagged",
  limit: LOOSE_LIMIT,
});

export const openBags = defineBagCommand({
  name: "openBags",
  path: "open-bags",
  verb: "Open",
  type: "unbag",
  event: "bagsOpened",
  limit: STOCKED_LIMIT,
});

export const countBags = defineBagCommand({
  name: "countBags",
  path: "bag-counts",
  verb: "Count",
  type: "count",
  event: "bagsCounted",
  minQty: 0,
});

export const writeOffBags = defineBagCommand({
  name: "writeOffBags",
  path: "bag-write-offs",
  verb: "Write off",
  type: "writeOff",
  event: "bagsWrittenOff",
  limit: STOCKED_LIMIT,
});
