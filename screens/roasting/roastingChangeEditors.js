import ShelfChangeSheet from "./BatchDetail/ShelfChangeSheet.js";
import OpeningBatchSheet from "./OpeningBatchSheet.js";
import ProductionOrderSheet from "./ProductionOrderSheet.js";

/** `idProp` is the sheet's prop for the id of a record that already exists. */
function createSheetOpener(Sheet, idProp) {
  return ({ change, openSheet }) =>
    openSheet(Sheet, {
      commandName: change.command,
      failedChange: change,
      ...(idProp && { [idProp]: change.payload.id }),
    });
}

/** The entries of CHANGE_EDITORS that open a sheet of this directory. */
export const ROASTING_SHEET_EDITORS = {
  createProductionOrder: createSheetOpener(ProductionOrderSheet),
  updateProductionOrder: createSheetOpener(
    ProductionOrderSheet,
    "productionOrderId",
  ),
  createOpeningBatch: createSheetOpener(OpeningBatchSheet),
  correctOpeningBatch: createSheetOpener(OpeningBatchSheet, "batchId"),
  countBatch: createSheetOpener(ShelfChangeSheet, "batchId"),
  writeOffBatch: createSheetOpener(ShelfChangeSheet, "batchId"),
};
