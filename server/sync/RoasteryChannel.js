import { SOCKET_CLOSE_TRY_AGAIN } from "@drumside/domain/changes/protocol.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { selectAcceptedBodies } from "../changes/receipts.js";
import { createCommitPage } from "./createCommitPage.js";
import { createPageSerializer } from "./createPageSerializer.js";
import { decodeCursor, encodeCursor } from "./cursor.js";
import { readPage } from "./readPage.js";
import { revokeEndedSessions } from "./revokeEndedSessions.js";

// Larger changes are announced and then pulled over HTTP, which compresses.
const EVENT_PAGE_SIZE = 1000;

const EMPTY_PAGE = { recordsJson: "{}", removed: {}, applied: [] };

// A change to users can revoke sessions, which a catch-up checks first.
const canSendDirectly = (records) =>
  !records.users &&
  Object.values(records).every((list) => list.length < EVENT_PAGE_SIZE);

/** One roastery's sockets in this process. */
export class RoasteryChannel {
  subscribers = new Set();
  #isCatchingUp = false;
  #isCatchUpRequested = false;

  constructor(database, roasteryId, log) {
    Object.assign(this, { database, roasteryId, log });
  }

  /** Sends a commit from its changes' responses, without reading its records. */
  publishCommit(summary) {
    // A running catch-up may be about to revoke a session.
    const commitPage = !this.#isCatchingUp && createCommitPage(summary);
    if (commitPage && canSendDirectly(commitPage.records)) {
      const { records, ...page } = commitPage;
      this.#sendPage(
        { ...page, recordsJson: JSON.stringify(records) },
        this.subscribers,
      );
    }
    this.catchUpTo(summary.head);
  }

  /** Sends a commit that another process announced. */
  async relayCommit(commitRange) {
    try {
      const acceptedBodies = await selectAcceptedBodies(
        this.database.preparedDb,
        commitRange,
      );
      this.publishCommit({ ...commitRange, acceptedBodies });
    } catch (error) {
      this.log.warn({ err: error }, "Commit relay failed");
      this.catchUpSubscribers();
    }
  }

  catchUpTo(head) {
    const headCursor = encodeCursor(head);
    const isBehind = ({ cursor }) => cursor !== headCursor;
    if ([...this.subscribers].some(isBehind)) this.catchUpSubscribers();
  }

  /** Brings subscribers up to date from the database. Calls are coalesced. */
  async catchUpSubscribers() {
    this.#isCatchUpRequested = true;
    if (this.#isCatchingUp) return;
    this.#isCatchingUp = true;
    try {
      while (this.#isCatchUpRequested) {
        this.#isCatchUpRequested = false;
        const groups = groupBy(this.subscribers, ({ cursor }) => cursor);
        for (const [since, group] of groups) {
          await this.#sendChanges(since, group);
        }
      }
    } catch (error) {
      this.log.warn({ err: error }, "Event catch-up failed");
      for (const { socket } of this.subscribers) {
        socket.close(SOCKET_CLOSE_TRY_AGAIN);
      }
    } finally {
      this.#isCatchingUp = false;
    }
  }

  async #sendChanges(since, group) {
    const page = await readPage(this.database, {
      roasteryId: this.roasteryId,
      userIds: group.map(({ session }) => session.userId),
      since,
      pageSize: EVENT_PAGE_SIZE,
    });
    await revokeEndedSessions(this.database.db, group);

    if (page.more) {
      // The device pulls instead, and later events follow on from the head.
      const headCursor = encodeCursor({
        ...decodeCursor(page.cursor),
        range: undefined,
      });
      const announcement = {
        ...EMPTY_PAGE,
        since,
        cursor: since,
        more: true,
        reset: page.reset,
      };
      this.#sendPage(announcement, group, headCursor);
    } else {
      const needsPage = ({ hasReceivedPage }) =>
        page.cursor !== since || !hasReceivedPage;
      this.#sendPage(page, group.filter(needsPage));
    }
  }

  /** Skips the subscribers that are not, or no longer, at `page.since`. */
  #sendPage(page, subscribers, nextCursor = page.cursor) {
    const serializeForUser = createPageSerializer(page);
    for (const subscriber of subscribers) {
      if (subscriber.cursor !== page.since) continue;
      subscriber.sendPage(
        serializeForUser(subscriber.session.userId),
        nextCursor,
      );
    }
  }
}
