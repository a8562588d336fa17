import InteractionSheet from "../customers/InteractionSheet.js";
import AdjustSheet from "../inventory/AdjustSheet.js";

/** `idParam` is the route param for the id of a record that already exists. */
function createScreenOpener(routeName, idParam) {
  return ({ change, navigation }) =>
    navigation.navigate(routeName, {
      changeId: change.clientId,
      ...(idParam && { [idParam]: change.payload.id }),
    });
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
  updateProduct: createScreenOpener("ProductEditor", "productId"),
  createLot: createScreenOpener("LotEditor"),
  updateLot: createScreenOpener("LotEditor", "lotId"),
  createAnalysis: createScreenOpener("AnalysisEditor"),
  updateAnalysis: createScreenOpener("AnalysisEditor", "analysisId"),
  createCuppingSession: createScreenOpener("CuppingSessionEditor"),
  updateCupping: createScreenOpener("CuppingEditor", "cuppingId"),
};
