import { getCommand } from "@drumside/domain/changes/commands.js";
import { getSubjectId } from "@drumside/domain/changes/requests.js";

export const selectRoastery = ({ tables, identity }) =>
  tables.roasteries.byId.get(identity.roasteryId);

export const selectCurrentUser = ({ tables, identity }) =>
  tables.users.byId.get(identity.userId);

export const getChangeSubjectId = ({ command, payload }) =>
  getSubjectId(getCommand(command), payload);

export const selectFailedChanges = ({ openChanges }) =>
  openChanges.filter(({ state }) => state === "failed");

export const selectFailedCount = (state) => selectFailedChanges(state).length;

export const selectPendingCount = (state) =>
  state.openChanges.length - selectFailedCount(state);

/** True when the last request did not reach the server at all. */
export const selectIsOffline = ({ status }) =>
  status.error?.isFromServer === false;
