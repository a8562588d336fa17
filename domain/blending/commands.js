import { correctBlend, createBlend } from "./blendCommands.js";

export const BLENDING_COMMANDS = [createBlend, correctBlend];
