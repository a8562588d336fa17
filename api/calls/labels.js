export const createLabelCalls = () => ({});
