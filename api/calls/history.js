export const createHistoryCalls = () => ({});
