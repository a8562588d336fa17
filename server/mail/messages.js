import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@drumside/domain/team/signIn.js";

export function buildSignInMessage(email, code) {
  return {
    to: email,
    subject: "Your Drumside sign-in code",
    text: [
      `Your Drumside code is ${code}`,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      "If you did not ask for it, you can ignore this message.",
    ].join("\n\n"),
  };
}
