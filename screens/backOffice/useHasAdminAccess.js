import { useServices } from "../../hooks/useServices.js";
import { useCurrentUser } from "../../hooks/useWorkspace.js";

/** Whether Team and Settings are open to this user on this platform. */
export function useHasAdminAccess() {
  const { hasAdminScreens } = useServices();
  const { role } = useCurrentUser();
  return Boolean(hasAdminScreens) && role === "admin";
}
