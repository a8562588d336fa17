import CustomerListScreen from "../../screens/customers/CustomerListScreen.js";
import InventoryScreen from "../../screens/inventory/InventoryScreen.js";
import OrderListScreen from "../../screens/orders/OrderList/OrderListScreen.js";
import ProductionScreen from "../../screens/production/ProductionScreen.js";
import ScanScreen from "../../screens/scan/ScanScreen.js";

export const TAB_ROUTES = {
  Orders: {
    component: OrderListScreen,
    path: "orders",
    icon: "receipt-outline",
  },
  Inventory: { component: InventoryScreen, path: "lots", icon: "leaf-outline" },
  Scan: { component: ScanScreen, path: "scan", icon: "scan", isRaised: true },
  Production: {
    component: ProductionScreen,
    path: "production",
    icon: "flame-outline",
  },
  Customers: {
    component: CustomerListScreen,
    path: "customers",
    icon: "people-outline",
  },
};
