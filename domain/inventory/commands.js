import { adjustStock } from "./adjustStock.js";
import { createLot, updateLot } from "./lot.js";

export const INVENTORY_COMMANDS = [adjustStock, createLot, updateLot];
