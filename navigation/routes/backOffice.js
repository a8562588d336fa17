export const BACK_OFFICE_ROUTES = {};
