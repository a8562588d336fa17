export const MORE_ROUTES = {
  More: {
    getComponent: () => require("../../screens/more/MoreScreen.js").default,
    path: "more",
  },
  Features: {
    getComponent: () => require("../../screens/more/FeaturesScreen.js").default,
    path: "features",
  },
  SyncStatus: {
    getComponent: () =>
      require("../../screens/sync/SyncStatusScreen.js").default,
    path: "sync",
  },
};
