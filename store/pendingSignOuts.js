import { Mutex } from "async-mutex";

const STORAGE_KEY = "drumside.signOuts";

const ignoreEvent = () => {};

/** The tokens of signed-out sessions, kept until the server has ended them. */
export function createPendingSignOuts({ apiUrl, createApi, secureStorage }) {
  const mutex = new Mutex();

  const readSignOuts = async () =>
    JSON.parse((await secureStorage.getItemAsync(STORAGE_KEY)) ?? "[]");

  function updateSignOuts(getNext) {
    return mutex.runExclusive(async () => {
      const signOuts = getNext(await readSignOuts());
      await (signOuts.length > 0
        ? secureStorage.setItemAsync(STORAGE_KEY, JSON.stringify(signOuts))
        : secureStorage.deleteItemAsync(STORAGE_KEY));
    });
  }

  async function sendSignOut(tokens) {
    const api = createApi({
      tokens,
      onTokensRefreshed: ignoreEvent,
      onEnded: ignoreEvent,
    });
    await api.signOut().catch((error) => {
      if (error.code !== "unauthorized") throw error;
    });
    await updateSignOuts((signOuts) =>
      signOuts.filter((signOut) => signOut.tokens.token !== tokens.token),
    );
  }

  return {
    addSignOut: (tokens) =>
      updateSignOuts((signOuts) => [...signOuts, { apiUrl, tokens }]),

    /** Rejects if one could not be sent. */
    async sendSignOuts() {
      for (const signOut of await readSignOuts()) {
        if (signOut.apiUrl === apiUrl) await sendSignOut(signOut.tokens);
      }
    },
  };
}
