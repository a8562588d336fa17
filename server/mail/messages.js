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

export const collapseWhitespace = (text) => text.replace(/\s+/g, " ");

/** Names are users' text, so their line breaks must not start new paragraphs. */
export function buildInvitationMessage({ user, inviter, roastery, appUrl }) {
  return {
    to: user.email,
    subject: collapseWhitespace(`Join ${roastery.name} on Drumside`),
    text: [
      `Hello ${user.name},`,
      `${inviter.name} has added you to ${roastery.name} on Drumside.`,
      appUrl
        ? `Open the Drumside app, or go to ${appUrl}`
        : `Open the Drumside app, or ask ${inviter.name} for its web address.`,
      `Sign in as ${user.email}. There is no password: we e-mail you a code.`,
    ]
      .map(collapseWhitespace)
      .join("\n\n"),
  };
}
