export const createAuthCalls = ({ post }) => ({
  requestSignInCode: (email) => post("/auth/otp", { email }),

  verifySignInCode: (email, code) =>
    post(
      "/auth/verify",
      { email, code },
      { isExpectedBody: (body) => "roastery" in body },
    ),

  signOut: () => post("/auth/logout", {}),
});
