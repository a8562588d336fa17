import {
  confirmSeparateOrder,
  confirmSeparateReceipt,
} from "../today/confirmSeparateEntry.js";
import { updateRoastery } from "./roastery.js";
import { updateUser } from "./user.js";

// createUser gets no route, which would bypass the rate limit of /invitations.
export const TEAM_COMMANDS = [
  updateRoastery,
  updateUser,
  confirmSeparateOrder,
  confirmSeparateReceipt,
];
