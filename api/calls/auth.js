export const createAuthCalls = ({ post }) => ({
  requestSignInCode: (email) => post("/auth/otp", { email }),

  verifySignInCode: (email, code, roasteryId) =>
    post(
      "/auth/verify",
      { email, code, roasteryId, canChooseRoastery: true },
      { isExpectedBody: (body) => "roastery" in body },
    ),

  /** Resolves to `{isDeactivated, isDatabaseRestored}`. It needs no session. */
  fetchAccountStatus: ({ roasteryId, userId, statusKey, cursor }) =>
    post(
      "/auth/status",
      { roasteryId, userId, statusKey, cursor },
      { isExpectedBody: (body) => "isDeactivated" in body },
    ),

  signOut: () => post("/auth/logout", {}),
});
