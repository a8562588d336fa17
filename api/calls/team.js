export const createTeamCalls = ({ get, post }) => ({
  /** Resolves to `{user, isMailSent}`. */
  sendInvitation: ({ email, name, role, replacesUserId }) =>
    post(
      "/invitations",
      { email, name, role, replacesUserId },
      { isExpectedBody: (body) => "isMailSent" in body },
    ),

  /** Resolves to `{userIds}`. */
  fetchUnconfirmedUsers: () =>
    get("/unconfirmed-users", undefined, {
      isExpectedBody: (body) => "userIds" in body,
    }),

  confirmUser: (userId) => post(`/users/${userId}/confirm`, {}),
});
