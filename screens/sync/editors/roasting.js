import { COFFEE_DEFAULTS } from "@drumside/domain/products/coffee.js";
import BagSheet from "../../bagging/BagSheet.js";
import EntryCorrectionSheet from "../../roasting/BatchDetail/EntryCorrectionSheet.js";
import ShelfChangeSheet from "../../roasting/BatchDetail/ShelfChangeSheet.js";
import MixSheet from "../../roasting/blends/MixSheet.js";
import OpeningBatchSheet from "../../roasting/OpeningBatchSheet.js";
import ProductionOrderSheet from "../../roasting/ProductionOrderSheet.js";
import { createScreenOpener, createSheetOpener } from "./openers.js";

function openProductEditor(context) {
  const isCoffeeChange = Object.keys(COFFEE_DEFAULTS).some(
    (field) => field in context.change.payload,
  );
  const routeName = isCoffeeChange ? "CoffeeEditor" : "ProductEditor";
  createScreenOpener(routeName, "productId")(context);
}

export const ROASTING_EDITORS = {
  createProduct: createScreenOpener("ProductEditor"),
  updateProduct: openProductEditor,
  acceptPlan: null,
  createProductionOrder: createSheetOpener(ProductionOrderSheet),
  updateProductionOrder: createSheetOpener(
    ProductionOrderSheet,
    "productionOrderId",
  ),
  dropProductionOrder: null,
  startRoast: null,
  undoRoastStart: null,
  completeRoast: createScreenOpener("RoastEditor", "productionOrderId"),
  correctRoast: createScreenOpener("RoastEditor", "batchId"),
  createOpeningBatch: createSheetOpener(OpeningBatchSheet),
  correctOpeningBatch: createSheetOpener(OpeningBatchSheet, "batchId"),
  countBatch: createSheetOpener(ShelfChangeSheet, "batchId"),
  writeOffBatch: createSheetOpener(ShelfChangeSheet, "batchId"),
  correctShelfChange: createSheetOpener(EntryCorrectionSheet, "batchId"),
  holdBatch: null,
  releaseBatch: null,
  voidBatch: null,
  bagBatch: createSheetOpener(BagSheet, "batchId"),
  openBags: createSheetOpener(BagSheet, "batchId"),
  countBags: createSheetOpener(BagSheet, "batchId"),
  writeOffBags: createSheetOpener(BagSheet, "batchId"),
  createBlend: createSheetOpener(MixSheet),
  correctBlend: createSheetOpener(MixSheet, "batchId"),
};
