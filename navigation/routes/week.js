import RoundOrderScreen from "../../screens/delivery/RoundOrderScreen.js";
import RoundScreen from "../../screens/delivery/RoundScreen.js";
import StandingOrderEditorScreen from "../../screens/standing/StandingOrderEditorScreen.js";
import StandingOrderListScreen from "../../screens/standing/StandingOrderListScreen.js";
import ThisWeekScreen from "../../screens/standing/ThisWeek/ThisWeekScreen.js";
import AttentionScreen from "../../screens/today/AttentionScreen.js";

export const WEEK_ROUTES = {
  ThisWeek: { component: ThisWeekScreen, path: "this-week" },
  StandingOrders: {
    component: StandingOrderListScreen,
    path: "standing-orders",
  },
  StandingOrderEditor: {
    component: StandingOrderEditorScreen,
    path: "standing-order-editor",
  },
  Round: { component: RoundScreen, path: "van" },
  RoundOrder: { component: RoundOrderScreen, path: "van/stops" },
  Attention: { component: AttentionScreen, path: "attention" },
};
