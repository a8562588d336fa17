import { acceptPlan } from "./acceptPlan.js";
import {
  createProductionOrder,
  updateProductionOrder,
} from "./productionOrder.js";
import {
  dropProductionOrder,
  startRoast,
  undoRoastStart,
} from "./stateCommands.js";

export const PLANNING_COMMANDS = [
  acceptPlan,
  createProductionOrder,
  updateProductionOrder,
  dropProductionOrder,
  startRoast,
  undoRoastStart,
];
