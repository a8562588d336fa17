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

export const LOT_GENERATORS = {
  createLot: ({ drawText, drawDate, drawKg }) => ({
    code: drawText("LOT"),
    origin: drawText("Origin"),
    arrivedAt: drawDate(),
    onHandKg: drawKg(0, 120),
  }),

  updateLot: ({ pickRecord, drawText }) => ({
    id: pickRecord("lots").id,
    producer: drawText("Producer"),
  }),

  adjustStock: ({ pickRecord, pickItem, drawKg }) => ({
    lotId: pickRecord("lots").id,
    deltaKg: drawKg(-40, 40),
    reason: pickItem(ADJUSTMENT_REASONS),
  }),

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
