import AdjustSheet from "../inventory/AdjustSheet.js";

/** Opens the form that corrects a failed change, by command name. */
export const CHANGE_EDITORS = {
  adjustStock: ({ change, openSheet }) =>
    openSheet(AdjustSheet, {
      lotId: change.payload.lotId,
      failedChange: change,
    }),

  createOrder: ({ change, navigation }) =>
    navigation.navigate("OrderEditor", { changeId: change.clientId }),

  updateOrder: ({ change, navigation }) =>
    navigation.navigate("OrderEditor", {
      orderId: change.payload.id,
      changeId: change.clientId,
    }),
};
