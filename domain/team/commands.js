import { updateRoastery } from "./roastery.js";
import { createUser, updateUser } from "./user.js";

export const TEAM_COMMANDS = [updateRoastery, createUser, updateUser];
