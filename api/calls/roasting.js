export const createRoastingCalls = () => ({});
