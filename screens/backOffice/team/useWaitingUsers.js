import { useRecords } from "../../../hooks/useRecords.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { useApi } from "../../../hooks/useWorkspace.js";

/** The active users who cannot sign in until an admin confirms them after a restore. */
export function useWaitingUsers() {
  const api = useApi();
  const users = useRecords("users");
  const { data, refetch } = useServerQuery(
    ["unconfirmedUsers"],
    api.fetchUnconfirmedUsers,
  );
  return {
    waitingUsers: users.filter(
      ({ id, isActive }) => isActive && data?.userIds.includes(id),
    ),
    async confirmUser({ id }) {
      await api.confirmUser(id);
      await refetch();
    },
  };
}
