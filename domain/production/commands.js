import { acceptPlan } from "./acceptPlan.js";
import { completeRoast } from "./completeRoast.js";
import { correctRoast } from "./correctRoast.js";
import { correctOpeningBatch, createOpeningBatch } from "./openingBatch.js";
import {
  createProductionOrder,
  updateProductionOrder,
} from "./productionOrder.js";
import { countBatch, writeOffBatch } from "./shelfCommands.js";
import { dropProductionOrder, startRoast } from "./stateCommands.js";
import { voidBatch } from "./voidBatch.js";

export const PRODUCTION_COMMANDS = [
  acceptPlan,
  createProductionOrder,
  updateProductionOrder,
  dropProductionOrder,
  startRoast,
  completeRoast,
  correctRoast,
  createOpeningBatch,
  correctOpeningBatch,
  countBatch,
  writeOffBatch,
  voidBatch,
];
