import { randomInt, randomUUID } from "node:crypto";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { SIGN_IN_CODE_LENGTH } from "@drumside/domain/team/signIn.js";

/** Sign-in codes and tokens of a memory roastery. Tokens never expire. */
export function createMemorySessions({ id, records }) {
  const codesByEmail = new Map();
  const userIdsByToken = new Map();

  function createTokens(user) {
    const tokens = {
      token: randomUUID(),
      refreshToken: randomUUID(),
      statusKey: `key-${user.id}`,
    };
    userIdsByToken.set(tokens.token, user.id);
    return tokens;
  }

  return {
    createTokens,
    getSignInCode: (email) => codesByEmail.get(email),
    endSession: (token) => userIdsByToken.delete(token),
    endAllSessions: () => userIdsByToken.clear(),

    issueSignInCode(email) {
      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH));
      codesByEmail.set(email, code.padStart(SIGN_IN_CODE_LENGTH, "0"));
    },

    verifySignInCode({ email, code }) {
      if (codesByEmail.get(email) !== code) {
        const message =
          "That code is wrong or has expired. Check it, or ask for a new one.";
        throw new Refusal("invalid_code", message, {
          fields: { code: message },
        });
      }
      codesByEmail.delete(email);
      const [user] = records.findBy("users", "email", email);
      if (!user?.isActive) return { user: null, roastery: null };
      const roastery = records.get("roasteries", id);
      return { ...createTokens(user), user, roastery };
    },

    readAccountStatus: ({ userId }) => ({
      isDeactivated: records.get("users", userId)?.isActive === false,
      isDatabaseRestored: false,
    }),

    findUser(token) {
      const user = records.get("users", userIdsByToken.get(token));
      return user?.isActive ? user : undefined;
    },
  };
}
