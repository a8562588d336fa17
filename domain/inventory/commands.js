import { adjustStock } from "./adjustStock.js";
import { correctCost } from "./correctCost.js";
import { correctOpeningStock } from "./correctOpeningStock.js";
import { countStock } from "./countStock.js";
import { createLot, updateLot } from "./lot.js";

export const INVENTORY_COMMANDS = [
  adjustStock,
  correctCost,
  correctOpeningStock,
  countStock,
  createLot,
  updateLot,
];
