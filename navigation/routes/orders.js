import DeliveryChargeScreen from "../../screens/orders/DeliveryChargeScreen.js";
import OrderConflictScreen from "../../screens/orders/OrderConflict/OrderConflictScreen.js";
import OrderDetailScreen from "../../screens/orders/OrderDetail/OrderDetailScreen.js";
import OrderEditorScreen from "../../screens/orders/OrderEditor/OrderEditorScreen.js";

export const ORDER_ROUTES = {
  OrderDetail: { component: OrderDetailScreen, path: "orders/:orderId" },
  OrderEditor: { component: OrderEditorScreen, path: "order-editor" },
  DeliveryCharge: { component: DeliveryChargeScreen, path: "delivery-charge" },
  OrderConflict: {
    component: OrderConflictScreen,
    path: "conflicts/:changeId",
  },
};
