import { adjustStock } from "./adjustStock.js";
import { countStock } from "./countStock.js";
import { createLot, updateLot } from "./lot.js";

export const INVENTORY_COMMANDS = [
  adjustStock,
  countStock,
  createLot,
  updateLot,
];
