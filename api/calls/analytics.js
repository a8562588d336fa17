export const createAnalyticsCalls = ({ post }) => ({
  sendAnalyticsEvent: (event, position) =>
    post("/analytics", { event, position }),
});
