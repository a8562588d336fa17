export const createTeamCalls = () => ({});
