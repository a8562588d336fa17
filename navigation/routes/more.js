export const MORE_ROUTES = {
  More: {
    getComponent: () => require("../../screens/more/MoreScreen.js").default,
    path: "more",
  },
  SyncStatus: {
    getComponent: () =>
      require("../../screens/sync/SyncStatusScreen.js").default,
    path: "sync",
  },
};
