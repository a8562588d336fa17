export const createAnalyticsCalls = () => ({});
