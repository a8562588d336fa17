import { completeRoast } from "./completeRoast.js";
import { correctRoast } from "./correctRoast.js";
import { voidBatch } from "./voidBatch.js";

export const ROASTING_COMMANDS = [completeRoast, correctRoast, voidBatch];
