import { useCurrentUser } from "../../hooks/useWorkspace.js";

/** Whether Team and Settings are open to this user. */
export const useHasAdminAccess = () => useCurrentUser().role === "admin";
