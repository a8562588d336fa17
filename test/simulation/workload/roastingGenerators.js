const isActive = ({ state }) => state !== "done";

const isOpeningBatch = ({ greenKg }) => greenKg === null;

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

export const ROASTING_GENERATORS = {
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

  completeRoast: (context) => ({
    ...drawReference(context),
    ...drawWeights(context),
  }),

  correctRoast: (context) => ({
    id: context.pickRecord("roastedStock", (batch) => !isOpeningBatch(batch))
      .id,
    ...drawWeights(context),
  }),

  createOpeningBatch: ({ pickRecord, drawKg, drawDate }) => ({
    productId: pickRecord("products").id,
    roastedKg: drawKg(1, 12),
    roastDate: drawDate(),
  }),

  correctOpeningBatch: ({ pickRecord, drawKg, drawDate }) => ({
    id: pickRecord("roastedStock", isOpeningBatch).id,
    roastedKg: drawKg(1, 12),
    roastDate: drawDate(),
  }),

  countBatch: drawShelfChange,

  writeOffBatch: drawShelfChange,

  voidBatch: ({ pickRecord }) => ({ id: pickRecord("roastedStock").id }),
};
