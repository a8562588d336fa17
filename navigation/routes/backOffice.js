export const BACK_OFFICE_ROUTES = {
  BackOffice: {
    getComponent: () =>
      require("../../screens/backOffice/BackOfficeScreen.js").default,
    path: "back-office",
  },
  CustomerTable: {
    getComponent: () =>
      require("../../screens/backOffice/lists/CustomerTableScreen.js").default,
    path: "back-office/customers",
  },
  ProductTable: {
    getComponent: () =>
      require("../../screens/backOffice/lists/ProductTableScreen.js").default,
    path: "back-office/products",
  },
  LotTable: {
    getComponent: () =>
      require("../../screens/backOffice/lists/LotTableScreen.js").default,
    path: "back-office/lots",
  },
  CuppingTable: {
    getComponent: () =>
      require("../../screens/backOffice/lists/CuppingTableScreen.js").default,
    path: "back-office/cuppings",
  },
  AnalysisTable: {
    getComponent: () =>
      require("../../screens/backOffice/lists/AnalysisTableScreen.js").default,
    path: "back-office/analyses",
  },
  CustomerEditor: {
    getComponent: () =>
      require("../../screens/backOffice/editors/CustomerEditorScreen.js")
        .default,
    path: "customer-editor",
  },
  ProductEditor: {
    getComponent: () =>
      require("../../screens/backOffice/editors/ProductEditorScreen.js")
        .default,
    path: "product-editor",
  },
  LotEditor: {
    getComponent: () =>
      require("../../screens/backOffice/editors/LotEditorScreen.js").default,
    path: "lot-editor",
  },
  AnalysisEditor: {
    getComponent: () =>
      require("../../screens/backOffice/editors/AnalysisEditorScreen.js")
        .default,
    path: "analysis-editor",
  },
  CuppingSessionEditor: {
    getComponent: () =>
      require("../../screens/backOffice/cupping/CuppingSessionEditorScreen.js")
        .default,
    path: "cupping-session-editor",
  },
  CuppingResult: {
    getComponent: () =>
      require("../../screens/quality/CuppingDetailScreen.js").default,
    path: "back-office/cuppings/:cuppingId",
  },
  CuppingEditor: {
    getComponent: () =>
      require("../../screens/backOffice/cupping/CuppingEditorScreen.js")
        .default,
    path: "cupping-editor/:cuppingId",
  },
  Team: {
    getComponent: () =>
      require("../../screens/backOffice/team/TeamScreen.js").default,
    path: "team",
  },
  MemberEditor: {
    getComponent: () =>
      require("../../screens/backOffice/team/MemberEditorScreen.js").default,
    path: "team/:userId",
  },
  Invitation: {
    getComponent: () =>
      require("../../screens/backOffice/team/InvitationScreen.js").default,
    path: "invitation",
  },
  Settings: {
    getComponent: () =>
      require("../../screens/backOffice/team/SettingsScreen.js").default,
    path: "settings",
  },
};
