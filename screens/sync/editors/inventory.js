import AdjustSheet from "../../inventory/AdjustSheet.js";
import CorrectCostSheet from "../../inventory/cost/CorrectCostSheet.js";
import OpeningStockSheet from "../../inventory/OpeningStockSheet.js";
import CountCorrectionSheet from "../CountCorrectionSheet.js";
import { createScreenOpener, createSheetOpener } from "./openers.js";

export const INVENTORY_EDITORS = {
  adjustStock: createSheetOpener(AdjustSheet, "lotId"),
  correctCost: createSheetOpener(CorrectCostSheet, "lotId"),
  correctOpeningStock: createSheetOpener(OpeningStockSheet, "lotId"),
  countStock: createSheetOpener(CountCorrectionSheet, "lotId"),
  confirmSeparateReceipt: null,
  createLot: createScreenOpener("LotEditor"),
  updateLot: createScreenOpener("LotEditor", "lotId"),
  createAnalysis: createScreenOpener("AnalysisEditor"),
  updateAnalysis: createScreenOpener("AnalysisEditor", "analysisId"),
  createCupping: null,
  createCuppingSession: createScreenOpener("CuppingSessionEditor"),
  updateCupping: createScreenOpener("CuppingEditor", "cuppingId"),
};
