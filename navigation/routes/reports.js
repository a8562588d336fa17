import ReportsScreen from "../../screens/reports/ReportsScreen.js";

export const REPORT_ROUTES = {
  Reports: { component: ReportsScreen, path: "reports" },
};
