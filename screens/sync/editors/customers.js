import InteractionSheet from "../../customers/InteractionSheet.js";
import { createScreenOpener, createSheetOpener } from "./openers.js";

export const CUSTOMER_EDITORS = {
  createCustomer: createScreenOpener("CustomerEditor"),
  updateCustomer: createScreenOpener("CustomerEditor", "customerId"),
  logInteraction: createSheetOpener(InteractionSheet, "customerId"),
  updateInteraction: createSheetOpener(InteractionSheet, "interactionId"),
  removeInteraction: null,
  mergeCustomer: null,
  setCustomerPrice: null,
  removeCustomerPrice: null,
};

export const ADMIN_EDITORS = {
  updateUser: createScreenOpener("MemberEditor", "userId"),
  updateRoastery: createScreenOpener("Settings"),
};
