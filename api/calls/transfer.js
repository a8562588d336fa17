export const createTransferCalls = () => ({});
