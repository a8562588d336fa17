import { ADJUSTMENT_REASONS } from "@drumside/domain/inventory/adjustStock.js";

const drawSample = ({ pickRecord, drawInteger }) => ({
  lotId: pickRecord("lots").id,
  score: drawInteger(300, 380) / 4,
});

const drawSession = ({ drawDate, drawText }) => ({
  date: drawDate(),
  cupper: drawText("Cupper"),
  form: "plain",
});

export const drawPrice = ({ drawInteger }) =>
  (drawInteger(500, 1400) / 100).toFixed(2);

export const LOT_GENERATORS = {
  createLot: ({ drawText, drawDate, drawKg }) => ({
    code: drawText("LOT"),
    origin: drawText("Origin"),
    arrivedAt: drawDate(),
    onHandKg: drawKg(0, 120),
  }),

  updateLot: (context) => ({
    id: context.pickRecord("lots").id,
    ...context.pickItem([
      { producer: context.drawText("Producer") },
      { costPerKg: drawPrice(context) },
    ]),
  }),

  adjustStock(context) {
    const { pickRecord, pickItem, drawKg } = context;
    const deltaKg = drawKg(-40, 40);
    const reason = pickItem(ADJUSTMENT_REASONS);
    const isDelivery = reason === "receipt" && Number(deltaKg) > 0;
    const costPerKg = isDelivery ? drawPrice(context) : null;
    return { lotId: pickRecord("lots").id, deltaKg, reason, costPerKg };
  },

  correctCost(context) {
    const lot = context.pickRecord("lots");
    const event = context.pickItem([null, ...lot.costEvents]);
    return {
      lotId: lot.id,
      eventId: event?.id,
      costPerKg: drawPrice(context),
      kg: event?.type === "receipt" ? context.drawKg(0, 40) : undefined,
    };
  },

  countStock: ({ pickRecord, drawKg }) => ({
    lotId: pickRecord("lots").id,
    countedKg: drawKg(0, 120),
  }),

  correctOpeningStock: ({ pickRecord, drawKg }) => ({
    lotId: pickRecord("lots").id,
    openingKg: drawKg(0, 120),
  }),

  createCupping: (context) => ({
    ...drawSession(context),
    ...drawSample(context),
  }),

  createCuppingSession: (context) => ({
    ...drawSession(context),
    samples: context.drawList(1, 3, () => drawSample(context)),
  }),

  updateCupping: ({ pickRecord, drawText }) => ({
    id: pickRecord("cuppings").id,
    notes: drawText("Notes"),
  }),

  createAnalysis: ({ pickRecord, drawDate, drawInteger }) => ({
    lotId: pickRecord("lots").id,
    date: drawDate(),
    moisturePct: drawInteger(90, 130) / 10,
  }),

  updateAnalysis: ({ pickRecord, drawInteger }) => ({
    id: pickRecord("analyses").id,
    defects: drawInteger(0, 20),
  }),
};
