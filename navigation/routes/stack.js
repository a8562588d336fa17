import { BACK_OFFICE_ROUTES } from "./backOffice.js";
import { BUYING_ROUTES } from "./buying.js";
import { CUSTOMER_ROUTES } from "./customers.js";
import { INVENTORY_ROUTES } from "./inventory.js";
import { INVOICE_ROUTES } from "./invoices.js";
import { LABEL_ROUTES } from "./labels.js";
import { MORE_ROUTES } from "./more.js";
import { ORDER_ROUTES } from "./orders.js";
import { QUALITY_ROUTES } from "./quality.js";
import { REPORT_ROUTES } from "./reports.js";
import { ROASTING_ROUTES } from "./roasting.js";
import { TRANSFER_ROUTES } from "./transfer.js";
import { WEEK_ROUTES } from "./week.js";

function assignSection(sectionName, routes) {
  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [
      name,
      { ...route, sectionName },
    ]),
  );
}

/**
 * Every pushed screen, by route name: `{getComponent, path, sectionName}`.
 * `getComponent` requires the screen, so that its modules are not run at start.
 * `sectionName` is the side rail's item that the screen belongs to, if any.
 */
export const STACK_ROUTES = {
  ...assignSection("Orders", ORDER_ROUTES),
  ...assignSection("Orders", WEEK_ROUTES),
  ...assignSection("Inventory", INVENTORY_ROUTES),
  ...assignSection("Inventory", BUYING_ROUTES),
  ...assignSection("Customers", CUSTOMER_ROUTES),
  ...assignSection("RoastDay", ROASTING_ROUTES),
  ...assignSection("Reports", REPORT_ROUTES),
  ...assignSection("BackOffice", BACK_OFFICE_ROUTES),
  ...assignSection("BackOffice", TRANSFER_ROUTES),
  ...assignSection("BackOffice", LABEL_ROUTES),
  ...assignSection("Invoices", INVOICE_ROUTES),
  ...MORE_ROUTES,
  ...QUALITY_ROUTES,
};
