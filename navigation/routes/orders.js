export const ORDER_ROUTES = {
  OrderDetail: {
    getComponent: () =>
      require("../../screens/orders/OrderDetail/OrderDetailScreen.js").default,
    path: "orders/:orderId",
  },
  OrderEditor: {
    getComponent: () =>
      require("../../screens/orders/OrderEditor/OrderEditorScreen.js").default,
    path: "order-editor",
  },
  DeliveryCharge: {
    getComponent: () =>
      require("../../screens/orders/DeliveryChargeScreen.js").default,
    path: "delivery-charge",
  },
  OrderConflict: {
    getComponent: () =>
      require("../../screens/orders/OrderConflict/OrderConflictScreen.js")
        .default,
    path: "conflicts/:changeId",
  },
};
