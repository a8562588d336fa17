import LotDetailScreen from "../../screens/inventory/LotDetail/LotDetailScreen.js";
import CountReviewScreen from "../../screens/inventory/StockCount/CountReviewScreen.js";
import StockCountScreen from "../../screens/inventory/StockCount/StockCountScreen.js";

export const INVENTORY_ROUTES = {
  LotDetail: { component: LotDetailScreen, path: "lots/:lotId" },
  StockCount: { component: StockCountScreen, path: "stock-count" },
  StockCountReview: {
    component: CountReviewScreen,
    path: "stock-count/review",
  },
};
