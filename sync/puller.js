import { ingestPages } from "./ingestPages.js";

function countRecords(pages) {
  return pages
    .flatMap(({ records }) => Object.values(records))
    .reduce((count, list) => count + list.length, 0);
}

/** Brings the server's changes into the replica, by request or from events. */
export function createPuller({ replica, api, onProgress }) {
  // Kept after a failure, so that an interrupted first sync resumes.
  let pages = [];
  let isPulling = false;

  async function fetchRemainingPages() {
    let page;
    do {
      const since = (pages.at(-1) ?? replica.cache.checkpoint).cursor;
      page = await api.fetchChanges(since);
      pages = page.reset ? [page] : [...pages, page];
      if (page.more) onProgress(countRecords(pages));
    } while (page.more);
  }

  async function pullChanges() {
    const acceptedEarlier = replica
      .listUnsettledChanges()
      .filter(({ state }) => state === "accepted")
      .map(({ clientId }) => clientId);
    isPulling = true;
    try {
      await fetchRemainingPages();
    } finally {
      isPulling = false;
    }
    ingestPages(replica, pages.splice(0), new Set(acceptedEarlier));
  }

  /** Returns false if the event does not follow on, so that a pull is needed. */
  function applyEvent(page) {
    if (isPulling || pages.length > 0 || page.more || page.reset) return false;
    const { cursor } = replica.cache.checkpoint;
    if (page.cursor === cursor) return true;
    if (page.since !== cursor) return false;
    ingestPages(replica, [page]);
    return true;
  }

  return { pullChanges, applyEvent };
}
