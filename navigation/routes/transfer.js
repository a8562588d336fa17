export const TRANSFER_ROUTES = {};
