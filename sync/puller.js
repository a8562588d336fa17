import { ingestHistory, ingestPages } from "./ingestPages.js";
import { SnapshotDownload } from "./SnapshotDownload.js";

function countRecords(pages) {
  return pages
    .flatMap(({ records }) => Object.values(records))
    .reduce((count, list) => count + list.length, 0);
}

/** Brings the server's changes into the replica, by request or from events. */
export function createPuller({ replica, api, onProgress, onReset }) {
  const { cache } = replica;
  // Both are kept after a failure, so that an interrupted first sync resumes.
  let pages = [];
  let download = null;
  // Events that arrive during a pull; null between pulls.
  let bufferedEvents = null;

  async function fetchRemainingPages(signal) {
    let page;
    do {
      const since = (pages.at(-1) ?? cache.checkpoint).cursor;
      page = await api.fetchChanges(since, signal);
      pages = page.reset ? [page] : [...pages, page];
      if (page.reset || since === null) {
        download = page.snapshot && new SnapshotDownload(api, page.snapshot);
      }
      if (page.reset) onReset();
      if (page.more) onProgress(countRecords(pages));
    } while (page.more);
  }

  async function fetchSnapshotParts(signal) {
    try {
      await download.fetchNextParts(signal);
    } catch (error) {
      // The server has replaced the snapshot, so the first sync starts again.
      if (error.code === "not_found") {
        pages = [];
        download = null;
        cache.checkpoint = { ...cache.checkpoint, cursor: null };
      }
      throw error;
    }
  }

  /** A cache that has history keeps it until the new one has it too. */
  async function fetchSnapshotRecords(signal) {
    const { syncedAt, lacksHistory } = cache.checkpoint;
    const needsHistory = syncedAt !== null && !lacksHistory;
    while (needsHistory ? !download.isComplete : !download.hasCurrentRecords) {
      await fetchSnapshotParts(signal);
      onProgress(download.recordCount);
    }
    pages[0] = {
      ...pages[0],
      records: download.takeRecords(),
      lacksHistory: !download.isComplete,
    };
    if (download.isComplete) download = null;
  }

  function applyPages(nextPages, acceptedEarlier) {
    download?.noteRemovals(nextPages);
    ingestPages(replica, nextPages, acceptedEarlier);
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
      if (pages[0].snapshot) await fetchSnapshotRecords(signal);
    } finally {
      bufferedEvents = null;
    }
    applyPages(pages.splice(0), new Set(acceptedEarlier));
    return events.every(applyEvent);
  }

  /** One step of the download that follows a first sync's current records. */
  async function pullHistory(signal) {
    await fetchSnapshotParts(signal);
    if (!download.isComplete) return;
    ingestHistory(replica, download.takeRecords());
    download = null;
  }

  /** Returns false if the event does not follow on, so that a pull is needed. */
  function applyEvent(page) {
    if (bufferedEvents) {
      bufferedEvents.push(page);
      return true;
    }
    if (pages.length > 0 || page.more || page.reset) return false;
    const { cursor, seq } = cache.checkpoint;
    const isAlreadyPulled = page.cursor === cursor || page.seq < seq;
    if (isAlreadyPulled) return true;
    if (page.since !== cursor) return false;
    applyPages([page]);
    return true;
  }

  return {
    pullChanges,
    pullHistory,
    applyEvent,
    hasHistoryToPull: () => Boolean(download),
  };
}
