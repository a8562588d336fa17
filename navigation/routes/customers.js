export const CUSTOMER_ROUTES = {};
