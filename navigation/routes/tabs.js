import InventoryScreen from "../../screens/inventory/InventoryScreen.js";
import OrderListScreen from "../../screens/orders/OrderList/OrderListScreen.js";

export const TAB_ROUTES = {
  Orders: {
    component: OrderListScreen,
    path: "orders",
    icon: "receipt-outline",
  },
  Inventory: { component: InventoryScreen, path: "lots", icon: "leaf-outline" },
};
