import { correctOpeningBatch, createOpeningBatch } from "./openingBatch.js";
import {
  correctShelfChange,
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
