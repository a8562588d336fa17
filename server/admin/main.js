import { runProgram } from "../runProgram.js";
import { createAdminProgram } from "./createAdminProgram.js";

await runProgram(() => createAdminProgram().parseAsync());
