export const WEEK_ROUTES = {
  ThisWeek: {
    getComponent: () =>
      require("../../screens/standing/ThisWeek/ThisWeekScreen.js").default,
    path: "this-week",
  },
  StandingOrders: {
    getComponent: () =>
      require("../../screens/standing/StandingOrderListScreen.js").default,
    path: "standing-orders",
  },
  StandingOrderEditor: {
    getComponent: () =>
      require("../../screens/standing/StandingOrderEditorScreen.js").default,
    path: "standing-order-editor",
  },
  Round: {
    getComponent: () =>
      require("../../screens/delivery/RoundScreen.js").default,
    path: "van",
  },
  RoundOrder: {
    getComponent: () =>
      require("../../screens/delivery/RoundOrderScreen.js").default,
    path: "van/stops",
  },
  NeedsALook: {
    getComponent: () =>
      require("../../screens/today/NeedsALookScreen.js").default,
    path: "needs-a-look",
  },
};
