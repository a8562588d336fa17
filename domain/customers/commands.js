import { removeInteraction, updateInteraction } from "./correctInteraction.js";
import { createCustomer, updateCustomer } from "./customer.js";
import { logInteraction } from "./logInteraction.js";
import { mergeCustomer } from "./mergeCustomer.js";
import { removeCustomerPrice, setCustomerPrice } from "./priceCommands.js";

export const CUSTOMER_COMMANDS = [
  createCustomer,
  updateCustomer,
  mergeCustomer,
  logInteraction,
  updateInteraction,
  removeInteraction,
  setCustomerPrice,
  removeCustomerPrice,
];
