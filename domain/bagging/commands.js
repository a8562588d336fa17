import { bagBatch, countBags, openBags, writeOffBags } from "./bagCommands.js";

export const BAGGING_COMMANDS = [bagBatch, openBags, countBags, writeOffBags];
