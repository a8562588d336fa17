import { BACK_OFFICE_ROUTES } from "./backOffice.js";
import { CUSTOMER_ROUTES } from "./customers.js";
import { INVENTORY_ROUTES } from "./inventory.js";
import { LABEL_ROUTES } from "./labels.js";
import { MORE_ROUTES } from "./more.js";
import { ORDER_ROUTES } from "./orders.js";
import { QUALITY_ROUTES } from "./quality.js";
import { REPORT_ROUTES } from "./reports.js";
import { ROASTING_ROUTES } from "./roasting.js";
import { TRANSFER_ROUTES } from "./transfer.js";

/** Every pushed screen, by route name: `{component, path}`. */
export const STACK_ROUTES = {
  ...ORDER_ROUTES,
  ...INVENTORY_ROUTES,
  ...MORE_ROUTES,
  ...CUSTOMER_ROUTES,
  ...QUALITY_ROUTES,
  ...ROASTING_ROUTES,
  ...BACK_OFFICE_ROUTES,
  ...TRANSFER_ROUTES,
  ...LABEL_ROUTES,
  ...REPORT_ROUTES,
};
