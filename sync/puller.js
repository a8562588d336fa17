import { ingestPages } from "./ingestPages.js";

function countRecords(pages) {
  return pages
    .flatMap(({ records }) => Object.values(records))
    .reduce((count, list) => count + list.length, 0);
}

/** Brings the server's changes into the replica, by request or from events. */
export function createPuller({ replica, api, onProgress, onReset }) {
  // Kept after a failure, so that an interrupted first sync resumes.
  let pages = [];
  // Events that arrive during a pull; null between pulls.
  let bufferedEvents = null;

  async function fetchRemainingPages(signal) {
    let page;
    do {
      const since = (pages.at(-1) ?? replica.cache.checkpoint).cursor;
      page = await api.fetchChanges(since, signal);
      pages = page.reset ? [page] : [...pages, page];
      if (page.reset) onReset();
      if (page.more) onProgress(countRecords(pages));
    } while (page.more);
  }

  /** Resolves to false if an event showed meanwhile that another pull is needed. */
  async function pullChanges(signal) {
    const acceptedEarlier = replica
      .listUnsettledChanges()
      .filter(({ state }) => state === "accepted")
      .map(({ clientId }) => clientId);
    const events = [];
    bufferedEvents = events;
    try {
      await fetchRemainingPages(signal);
    } finally {
      bufferedEvents = null;
    }
    ingestPages(replica, pages.splice(0), new Set(acceptedEarlier));
    return events.every(applyEvent);
  }

  /** Returns false if the event does not follow on, so that a pull is needed. */
  function applyEvent(page) {
    if (bufferedEvents) {
      bufferedEvents.push(page);
      return true;
    }
    if (pages.length > 0 || page.more || page.reset) return false;
    const { cursor, seq } = replica.cache.checkpoint;
    const isAlreadyPulled = page.cursor === cursor || page.seq < seq;
    if (isAlreadyPulled) return true;
    if (page.since !== cursor) return false;
    ingestPages(replica, [page]);
    return true;
  }

  return { pullChanges, applyEvent };
}
