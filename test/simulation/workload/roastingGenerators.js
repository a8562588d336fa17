import { isLooseUnit } from "@drumside/domain/products/units.js";
import { getBatchOrigin } from "@drumside/domain/shelf/batch.js";
import { canCorrectEvent } from "@drumside/domain/shelf/correctShelfChange.js";

const hasAllocations = ({ allocations }) => allocations.length > 0;

const isActive = ({ state }) => state !== "done";

const hasOrigin = (origin) => (batch) => getBatchOrigin(batch) === origin;

function drawReference({ pickRecord }) {
  const { id, productId, targetKg } = pickRecord("productionOrders", isActive);
  return { id, productId, targetKg };
}

function drawWeights({ drawList, drawKg, pickItem, pickRecord }) {
  const inputs = drawList(1, 2, () => ({
    lotId: pickRecord("lots").id,
    kg: drawKg(12, 15),
  }));
  const correctedLotIds = pickItem([[], inputs.map(({ lotId }) => lotId)]);
  return { inputs, roastedKg: drawKg(8, 12), correctedLotIds };
}

const drawShelfChange = ({ pickRecord, drawKg }) => ({
  id: pickRecord("roastedStock").id,
  kg: drawKg(0, 6),
});

const drawParts = ({ drawList, drawKg, pickRecord }) =>
  drawList(1, 2, () => ({
    batchId: pickRecord("roastedStock", ({ onHandKg }) => onHandKg > 2).id,
    kg: drawKg(1, 2),
  }));

function drawStockedBags({ pickRecord, pickItem }) {
  const { id, bags } = pickRecord(
    "roastedStock",
    (batch) => batch.bags.length > 0,
  );
  const { productId, grind } = pickItem(bags);
  return { id, productId, grind, qty: pickItem([1, 2]) };
}

export const ROASTING_GENERATORS = {
  createBlend: (context) => ({
    productId: context.pickRecord("products").id,
    inputs: drawParts(context),
    mixedAt: context.pickItem([undefined, `${context.drawDate()}T12:00:00Z`]),
  }),

  correctBlend: (context) => ({
    id: context.pickRecord("roastedStock", hasOrigin("mixed")).id,
    inputs: drawParts(context),
    mixedAt: context.pickItem([undefined, `${context.drawDate()}T12:00:00Z`]),
  }),

  bagBatch({ pickRecord, pickItem }) {
    const pack = pickRecord("products", ({ unit }) => !isLooseUnit(unit));
    const { id } = pickRecord(
      "roastedStock",
      ({ productId }) => productId === (pack.coffeeId ?? pack.id),
    );
    return { id, productId: pack.id, qty: pickItem([2, 5]) };
  },

  openBags: drawStockedBags,

  countBags: drawStockedBags,

  writeOffBags: drawStockedBags,

  acceptPlan: ({ drawDate }) => ({ dueBy: drawDate(), roastDate: drawDate() }),

  createProductionOrder: ({ pickRecord, drawKg, drawDate }) => ({
    productId: pickRecord("products").id,
    lotId: pickRecord("lots").id,
    targetKg: drawKg(5, 12),
    roastDate: drawDate(),
  }),

  updateProductionOrder: ({ pickRecord, drawKg }) => ({
    id: pickRecord("productionOrders", isActive).id,
    targetKg: drawKg(5, 12),
  }),

  dropProductionOrder: ({ pickRecord }) => ({
    id: pickRecord("productionOrders", isActive).id,
  }),

  startRoast: drawReference,

  undoRoastStart: ({ pickRecord }) => ({
    id: pickRecord("productionOrders", ({ state }) => state === "roasting").id,
  }),

  completeRoast: (context) => ({
    ...drawReference(context),
    outcome: context.pickItem(["good", "good", "good", "hold", "reject"]),
    ...drawWeights(context),
  }),

  correctRoast: (context) => ({
    id: context.pickRecord("roastedStock", hasOrigin("roasted")).id,
    ...drawWeights(context),
  }),

  createOpeningBatch: ({ pickRecord, drawKg, drawDate }) => ({
    productId: pickRecord("products").id,
    roastedKg: drawKg(1, 12),
    roastDate: drawDate(),
  }),

  correctOpeningBatch: ({ pickRecord, drawKg, drawDate }) => ({
    id: pickRecord("roastedStock", hasOrigin("opened")).id,
    roastedKg: drawKg(1, 12),
    roastDate: drawDate(),
  }),

  countBatch: drawShelfChange,

  writeOffBatch: drawShelfChange,

  correctShelfChange({ pickRecord, pickItem, drawKg }) {
    const { id, history } = pickRecord("roastedStock", (batch) =>
      batch.history.some(canCorrectEvent),
    );
    const { movementId } = pickItem(history.filter(canCorrectEvent));
    return { id, movementId, kg: pickItem([null, drawKg(0, 6)]) };
  },

  holdBatch: ({ pickRecord }) => ({ id: pickRecord("roastedStock").id }),

  releaseBatch: ({ pickRecord }) => ({ id: pickRecord("roastedStock").id }),

  stateBatches({ pickRecord, pickItem, drawKg }) {
    const { id, allocations } = pickRecord("orders", hasAllocations);
    const { productId, lineId } = pickItem(allocations);
    const batch = pickRecord(
      "roastedStock",
      (other) => other.productId === productId,
    );
    const kg = pickItem([undefined, drawKg(1, 3)]);
    const statement = {
      batchId: batch.id,
      kg,
      lineId: pickItem([undefined, lineId]),
    };
    return { id, productId, batches: [statement] };
  },

  acceptUntraced: ({ pickRecord }) => ({
    id: pickRecord("orders", hasAllocations).id,
  }),

  voidBatch: ({ pickRecord }) => ({ id: pickRecord("roastedStock").id }),
};
