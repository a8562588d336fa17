export const ROASTING_ROUTES = {
  RoastDay: {
    getComponent: () =>
      require("../../screens/roasting/RoastDay/RoastDayScreen.js").default,
    path: "roast-day",
  },
  RoastEditor: {
    getComponent: () =>
      require("../../screens/roasting/RoastEditor/RoastEditorScreen.js")
        .default,
    path: "roast-editor",
  },
  Coffees: {
    getComponent: () =>
      require("../../screens/roasting/Coffees/CoffeesScreen.js").default,
    path: "coffees",
  },
  CoffeeEditor: {
    getComponent: () =>
      require("../../screens/roasting/Coffees/CoffeeEditorScreen.js").default,
    path: "coffee-editor",
  },
  BatchDetail: {
    getComponent: () =>
      require("../../screens/roasting/BatchDetail/BatchDetailScreen.js")
        .default,
    path: "batches/:batchId",
  },
  ProductStock: {
    getComponent: () =>
      require("../../screens/bagging/ProductStockScreen.js").default,
    path: "products/:productId/stock",
  },
  FindBatch: {
    getComponent: () =>
      require("../../screens/roasting/trace/FindBatchScreen.js").default,
    path: "find-batch",
  },
  BatchTrace: {
    getComponent: () =>
      require("../../screens/roasting/trace/BatchTraceScreen.js").default,
    path: "batches/:batchId/trace",
  },
  LotTrace: {
    getComponent: () =>
      require("../../screens/roasting/trace/LotTraceScreen.js").default,
    path: "lots/:lotId/trace",
  },
  OrderTrace: {
    getComponent: () =>
      require("../../screens/roasting/trace/OrderTraceScreen.js").default,
    path: "orders/:orderId/trace",
  },
};
