import { COFFEE_DEFAULTS } from "@drumside/domain/products/coffee.js";
import InteractionSheet from "../customers/InteractionSheet.js";
import AdjustSheet from "../inventory/AdjustSheet.js";
import ShelfChangeSheet from "../roasting/BatchDetail/ShelfChangeSheet.js";
import OpeningBatchSheet from "../roasting/OpeningBatchSheet.js";
import ProductionOrderSheet from "../roasting/ProductionOrderSheet.js";
import CountCorrectionSheet from "./CountCorrectionSheet.js";

/** `idParam` is the route param for the id of a record that already exists. */
function createScreenOpener(routeName, idParam) {
  return ({ change, navigation }) =>
    navigation.navigate(routeName, {
      changeId: change.clientId,
      ...(idParam && { [idParam]: change.payload.id }),
    });
}

function openProductEditor(context) {
  const isCoffeeChange = Object.keys(COFFEE_DEFAULTS).some(
    (field) => field in context.change.payload,
  );
  const routeName = isCoffeeChange ? "CoffeeEditor" : "ProductEditor";
  createScreenOpener(routeName, "productId")(context);
}

/** `idProp` gets the payload's field of that name, or else its `id`. */
function createSheetOpener(Sheet, idProp) {
  return ({ change, openSheet }) =>
    openSheet(Sheet, {
      commandName: change.command,
      failedChange: change,
      ...(idProp && { [idProp]: change.payload[idProp] ?? change.payload.id }),
    });
}

const ADMIN_EDITORS = {
  updateUser: createScreenOpener("MemberEditor", "userId"),
  updateRoastery: createScreenOpener("Settings"),
};

const CHANGE_EDITORS = {
  adjustStock: createSheetOpener(AdjustSheet, "lotId"),
  countStock: createSheetOpener(CountCorrectionSheet, "lotId"),
  logInteraction: createSheetOpener(InteractionSheet, "customerId"),
  createOrder: createScreenOpener("OrderEditor"),
  updateOrder: createScreenOpener("OrderEditor", "orderId"),
  createCustomer: createScreenOpener("CustomerEditor"),
  updateCustomer: createScreenOpener("CustomerEditor", "customerId"),
  createProduct: createScreenOpener("ProductEditor"),
  updateProduct: openProductEditor,
  createLot: createScreenOpener("LotEditor"),
  updateLot: createScreenOpener("LotEditor", "lotId"),
  createAnalysis: createScreenOpener("AnalysisEditor"),
  updateAnalysis: createScreenOpener("AnalysisEditor", "analysisId"),
  createCuppingSession: createScreenOpener("CuppingSessionEditor"),
  updateCupping: createScreenOpener("CuppingEditor", "cuppingId"),
  completeRoast: createScreenOpener("RoastEditor", "productionOrderId"),
  correctRoast: createScreenOpener("RoastEditor", "batchId"),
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

// A form would send an archive or a deactivation again without showing it.
const isToggleChange = ({ op, payload }) =>
  op === "update" && ("isArchived" in payload || "isActive" in payload);

/** The `openEditor({change, navigation, openSheet})` of a failed change, if it has one. */
export function findChangeEditor(change, hasAdminAccess) {
  if (isToggleChange(change)) return undefined;
  const editors = { ...CHANGE_EDITORS, ...(hasAdminAccess && ADMIN_EDITORS) };
  return editors[change.command];
}
