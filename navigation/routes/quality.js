export const QUALITY_ROUTES = {
  Quality: {
    getComponent: () =>
      require("../../screens/quality/QualityScreen.js").default,
    path: "quality",
  },
  CuppingDetail: {
    getComponent: () =>
      require("../../screens/quality/CuppingDetailScreen.js").default,
    path: "cuppings/:cuppingId",
  },
};
