export const TRANSFER_ROUTES = {
  Import: {
    getComponent: () =>
      require("../../screens/transfer/Import/ImportScreen.js").default,
    path: "import",
  },
  Export: {
    getComponent: () =>
      require("../../screens/transfer/ExportScreen.js").default,
    path: "export",
  },
};
