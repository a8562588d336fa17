import { createCustomer, updateCustomer } from "./customer.js";
import { logInteraction } from "./logInteraction.js";
import { removeCustomerPrice, setCustomerPrice } from "./priceCommands.js";

export const CUSTOMER_COMMANDS = [
  createCustomer,
  updateCustomer,
  logInteraction,
  setCustomerPrice,
  removeCustomerPrice,
];
