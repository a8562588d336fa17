import { createSession } from "../../../server/auth/sessions.js";
import { createSavedSession } from "../../../store/savedSession.js";

// It runs inside the page.
function putEntries({ databaseName, entries }) {
  return new Promise((resolve) => {
    const request = globalThis.indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore("entries");
    request.onsuccess = () => {
      const transaction = request.result.transaction("entries", "readwrite");
      const store = transaction.objectStore("entries");
      for (const [key, text] of entries) store.put(text, key);
      transaction.oncomplete = () => resolve();
    };
  });
}

/** The writing methods of web/storage.js, on the databases of `page`. */
export function createBrowserStorage(page) {
  const writeEntries = (databaseName, entries) =>
    page.evaluate(putEntries, { databaseName, entries });
  return {
    storage: { multiSet: (entries) => writeEntries("drumside", entries) },
    secureStorage: {
      setItemAsync: (key, text) =>
        writeEntries("drumside-session", [[key, text]]),
    },
  };
}

/** Stores what a sign-in of `user` would, without its e-mail and screens. */
export async function storeSession(page, server, user) {
  await createSavedSession(createBrowserStorage(page)).create({
    apiUrl: server.url,
    roasteryId: user.roasteryId,
    userId: user.id,
    tokens: await createSession(server.database.db, user),
  });
}
