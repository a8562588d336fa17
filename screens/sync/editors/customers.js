import {
  CUSTOMER_BILLING_FIELDS,
  ROASTERY_BILLING_FIELDS,
} from "@drumside/domain/invoicing/billingFields.js";
import InteractionSheet from "../../customers/InteractionSheet.js";
import { createBillingAwareOpener } from "./invoicing.js";
import { createScreenOpener, createSheetOpener } from "./openers.js";

export const CUSTOMER_EDITORS = {
  createCustomer: createScreenOpener("CustomerEditor"),
  updateCustomer: createBillingAwareOpener(
    createScreenOpener("CustomerEditor", "customerId"),
    CUSTOMER_BILLING_FIELDS,
    createScreenOpener("CustomerBilling", "customerId"),
  ),
  logInteraction: createSheetOpener(InteractionSheet, "customerId"),
  updateInteraction: createSheetOpener(InteractionSheet, "interactionId"),
  removeInteraction: null,
  mergeCustomer: null,
  setCustomerPrice: null,
  removeCustomerPrice: null,
};

export const ADMIN_EDITORS = {
  updateUser: createScreenOpener("MemberEditor", "userId"),
  updateRoastery: createBillingAwareOpener(
    createScreenOpener("Settings"),
    ROASTERY_BILLING_FIELDS,
    createScreenOpener("InvoiceSettings"),
  ),
};
