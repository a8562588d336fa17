const SESSION_KEY = "drumside.session";
// iOS keeps secure storage after an uninstall. This marker does not survive it.
const INSTALL_MARKER_KEY = "drumside:installed";

/** Keeps `{apiUrl, roasteryId, userId, tokens}` in secure storage. */
export function createSavedSession({ apiUrl, storage, secureStorage }) {
  return {
    async read() {
      const [[, marker]] = await storage.multiGet([INSTALL_MARKER_KEY]);
      const session = JSON.parse(
        (await secureStorage.getItemAsync(SESSION_KEY)) ?? "null",
      );
      return marker && session?.apiUrl === apiUrl ? session : null;
    },

    async create(session) {
      await storage.multiSet([[INSTALL_MARKER_KEY, "true"]]);
      await this.update(session);
    },

    update: (session) =>
      secureStorage.setItemAsync(SESSION_KEY, JSON.stringify(session)),

    remove: () => secureStorage.deleteItemAsync(SESSION_KEY),
  };
}
