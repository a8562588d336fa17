export const ROASTING_ROUTES = {};
