import { createCustomer, updateCustomer } from "./customer.js";
import { logInteraction } from "./logInteraction.js";

export const CUSTOMER_COMMANDS = [
  createCustomer,
  updateCustomer,
  logInteraction,
];
