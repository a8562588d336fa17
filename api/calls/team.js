export const createTeamCalls = ({ post }) => ({
  /** Resolves to `{user, isMailSent}`. */
  sendInvitation: ({ email, name, role }) =>
    post(
      "/invitations",
      { email, name, role },
      { isExpectedBody: (body) => "isMailSent" in body },
    ),
});
