export const INVENTORY_ROUTES = {
  LotDetail: {
    getComponent: () =>
      require("../../screens/inventory/LotDetail/LotDetailScreen.js").default,
    path: "lots/:lotId",
  },
  StockCount: {
    getComponent: () =>
      require("../../screens/inventory/StockCount/StockCountScreen.js").default,
    path: "stock-count",
  },
  StockCountReview: {
    getComponent: () =>
      require("../../screens/inventory/StockCount/CountReviewScreen.js")
        .default,
    path: "stock-count/review",
  },
};
