import { BUYING_EDITORS } from "./buying.js";
import { ADMIN_EDITORS, CUSTOMER_EDITORS } from "./customers.js";
import { INVENTORY_EDITORS } from "./inventory.js";
import { INVOICING_EDITORS } from "./invoicing.js";
import { ORDER_EDITORS } from "./orders.js";
import { ROASTING_EDITORS } from "./roasting.js";
import { WEEK_EDITORS } from "./week.js";

/** For every command, the opener of its editor, or null if it has no form. */
export const CHANGE_EDITORS = {
  ...ADMIN_EDITORS,
  ...BUYING_EDITORS,
  ...CUSTOMER_EDITORS,
  ...INVENTORY_EDITORS,
  ...INVOICING_EDITORS,
  ...ORDER_EDITORS,
  ...ROASTING_EDITORS,
  ...WEEK_EDITORS,
};

// A form would send an archive or a deactivation again without showing it.
const isToggleChange = ({ op, payload }) =>
  op === "update" && ("isArchived" in payload || "isActive" in payload);

// Of an order's steps, only packing has a form.
const isPlainStep = ({ command, payload }) =>
  command === "advanceOrder" && payload.from !== "picking";

/** The opener of a failed change's editor, or null. */
export function findChangeEditor(change, hasAdminAccess) {
  const isForbidden = change.command in ADMIN_EDITORS && !hasAdminAccess;
  if (isForbidden || isToggleChange(change) || isPlainStep(change)) return null;
  return CHANGE_EDITORS[change.command];
}
