import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@drumside/domain/team/signIn.js";

const STORAGE_KEY = "drumside:sentCode";

/** Keeps `{email, sentAtMs}`: a phone may kill the app while its user reads mail. */
export function createSignInProgress(storage) {
  const removeSentCode = () => storage.multiRemove([STORAGE_KEY]);
  return {
    removeSentCode,

    /** Resolves to null if no code was sent, or it has expired. */
    async readSentCode() {
      const [[, text]] = await storage.multiGet([STORAGE_KEY]);
      if (!text) return null;
      const sentCode = JSON.parse(text);
      if (
        Date.now() - sentCode.sentAtMs <
        SIGN_IN_CODE_LIFETIME_MINUTES * 60_000
      ) {
        return sentCode;
      }
      await removeSentCode();
      return null;
    },

    saveSentCode: (sentCode) =>
      storage.multiSet([[STORAGE_KEY, JSON.stringify(sentCode)]]),
  };
}
