import ProductStockScreen from "../../screens/bagging/ProductStockScreen.js";
import BatchDetailScreen from "../../screens/roasting/BatchDetail/BatchDetailScreen.js";
import CoffeeEditorScreen from "../../screens/roasting/Coffees/CoffeeEditorScreen.js";
import CoffeesScreen from "../../screens/roasting/Coffees/CoffeesScreen.js";
import NeedsALookScreen from "../../screens/roasting/review/NeedsALookScreen.js";
import RoastDayScreen from "../../screens/roasting/RoastDay/RoastDayScreen.js";
import RoastEditorScreen from "../../screens/roasting/RoastEditor/RoastEditorScreen.js";
import BatchTraceScreen from "../../screens/roasting/trace/BatchTraceScreen.js";
import FindBatchScreen from "../../screens/roasting/trace/FindBatchScreen.js";
import LotTraceScreen from "../../screens/roasting/trace/LotTraceScreen.js";
import OrderTraceScreen from "../../screens/roasting/trace/OrderTraceScreen.js";

export const ROASTING_ROUTES = {
  RoastDay: { component: RoastDayScreen, path: "roast-day" },
  RoastEditor: { component: RoastEditorScreen, path: "roast-editor" },
  Coffees: { component: CoffeesScreen, path: "coffees" },
  CoffeeEditor: { component: CoffeeEditorScreen, path: "coffee-editor" },
  BatchDetail: { component: BatchDetailScreen, path: "batches/:batchId" },
  ProductStock: {
    component: ProductStockScreen,
    path: "products/:productId/stock",
  },
  NeedsALook: { component: NeedsALookScreen, path: "needs-a-look" },
  FindBatch: { component: FindBatchScreen, path: "find-batch" },
  BatchTrace: { component: BatchTraceScreen, path: "batches/:batchId/trace" },
  LotTrace: { component: LotTraceScreen, path: "lots/:lotId/trace" },
  OrderTrace: { component: OrderTraceScreen, path: "orders/:orderId/trace" },
};
