import { groupBy } from "@drumside/domain/values/collections.js";
import { findSessions } from "../auth/sessions.js";
import { decodeCursor, encodeCursor } from "./cursor.js";
import { readPage } from "./readPage.js";

// Larger changes are announced and then pulled over HTTP, which compresses.
const EVENT_PAGE_SIZE = 1000;

const SOCKET_CLOSE_TRY_AGAIN = 1013;

/** One roastery's sockets in this process. */
export class RoasteryChannel {
  subscribers = new Set();
  #isCatchingUp = false;
  #isCatchUpRequested = false;

  constructor(database, roasteryId, log) {
    Object.assign(this, { database, roasteryId, log });
  }

  /** Sends a commit of this process without reading it back. */
  publishCommit({ previous, head, records, removed, applied }) {
    const isLarge = Object.values(records).some(
      (list) => list.length >= EVENT_PAGE_SIZE,
    );
    // A change to users can revoke sessions, which catchUp checks first.
    if (!isLarge && !records.users) {
      const page = {
        since: encodeCursor(previous),
        cursor: encodeCursor(head),
        seq: head.seq,
        more: false,
        reset: false,
        recordsJson: JSON.stringify(records),
        removed,
        applied,
      };
      for (const subscriber of this.subscribers) {
        if (subscriber.cursor === page.since) subscriber.sendPage(page);
      }
    }
    this.catchUpTo(head.commitId);
  }

  catchUpTo(commitId) {
    const cursors = new Set([...this.subscribers].map(({ cursor }) => cursor));
    const isBehind = (cursor) => decodeCursor(cursor)?.commitId !== commitId;
    if ([...cursors].some(isBehind)) this.catchUp();
  }

  /** Brings subscribers up to date from the database. Calls are coalesced. */
  async catchUp() {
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

    const headCursor = encodeCursor({
      ...decodeCursor(page.cursor),
      range: undefined,
    });
    for (const subscriber of group) {
      // publishCommit may have moved the subscriber on during the read.
      if (subscriber.cursor !== since) continue;
      if (page.more) {
        subscriber.announceChanges({ headCursor, reset: page.reset });
      } else if (page.cursor !== since || !subscriber.hasReceivedPage) {
        subscriber.sendPage(page);
      }
    }
  }
}

export async function revokeEndedSessions(db, subscribers) {
  const tokenHashes = subscribers.map(({ session }) => session.tokenHash);
  const sessions = await findSessions(db, tokenHashes);
  const validHashes = new Set(sessions.map(({ tokenHash }) => tokenHash));
  for (const subscriber of subscribers) {
    if (!validHashes.has(subscriber.session.tokenHash)) subscriber.revoke();
  }
}
