export const TAB_ROUTES = {
  Orders: {
    getComponent: () =>
      require("../../screens/orders/OrderList/OrderListScreen.js").default,
    path: "orders",
    icon: "receipt-outline",
  },
  Inventory: {
    getComponent: () =>
      require("../../screens/inventory/InventoryScreen.js").default,
    path: "lots",
    icon: "leaf-outline",
  },
  Scan: {
    getComponent: () => require("../../screens/scan/ScanScreen.js").default,
    path: "scan",
    icon: "scan",
    isRaised: true,
  },
  Production: {
    getComponent: () =>
      require("../../screens/production/ProductionScreen.js").default,
    path: "production",
    icon: "flame-outline",
  },
  Customers: {
    getComponent: () =>
      require("../../screens/customers/CustomerListScreen.js").default,
    path: "customers",
    icon: "people-outline",
  },
};
