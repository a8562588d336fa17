import { correctShelfChange } from "./correctShelfChange.js";
import { correctOpeningBatch, createOpeningBatch } from "./openingBatch.js";
import {
  countBatch,
  holdBatch,
  releaseBatch,
  writeOffBatch,
} from "./shelfCommands.js";

export const SHELF_COMMANDS = [
  createOpeningBatch,
  correctOpeningBatch,
  countBatch,
  writeOffBatch,
  correctShelfChange,
  holdBatch,
  releaseBatch,
];
