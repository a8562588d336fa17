import { COFFEE_DEFAULTS } from "@drumside/domain/products/coffee.js";
import InteractionSheet from "../customers/InteractionSheet.js";
import AdjustSheet from "../inventory/AdjustSheet.js";
import { ROASTING_SHEET_EDITORS } from "../roasting/roastingChangeEditors.js";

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

/** Opens the form that corrects a failed change, by command name. */
export const CHANGE_EDITORS = {
  adjustStock: ({ change, openSheet }) =>
    openSheet(AdjustSheet, {
      lotId: change.payload.lotId,
      failedChange: change,
    }),

  logInteraction: ({ change, openSheet }) =>
    openSheet(InteractionSheet, {
      customerId: change.payload.customerId,
      failedChange: change,
    }),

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
  ...ROASTING_SHEET_EDITORS,
};
