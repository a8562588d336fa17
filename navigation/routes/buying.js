export const BUYING_ROUTES = {
  Buying: {
    getComponent: () =>
      require("../../screens/buying/Buying/BuyingScreen.js").default,
    path: "buying",
  },
  ContractTable: {
    getComponent: () =>
      require("../../screens/buying/ContractTableScreen.js").default,
    path: "contracts",
  },
  ContractDetail: {
    getComponent: () =>
      require("../../screens/buying/ContractDetail/ContractDetailScreen.js")
        .default,
    path: "contracts/:contractId",
  },
  ContractEditor: {
    getComponent: () =>
      require("../../screens/buying/ContractEditorScreen.js").default,
    path: "contract-editor",
  },
  SupplierTable: {
    getComponent: () =>
      require("../../screens/buying/SupplierTableScreen.js").default,
    path: "suppliers",
  },
  SupplierEditor: {
    getComponent: () =>
      require("../../screens/buying/SupplierEditorScreen.js").default,
    path: "supplier-editor",
  },
};
