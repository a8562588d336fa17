export const REPORT_ROUTES = {
  Reports: {
    getComponent: () =>
      require("../../screens/reports/ReportsScreen.js").default,
    path: "reports",
  },
};
