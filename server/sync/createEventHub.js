import { randomUUID } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { HEARTBEAT_INTERVAL_MS } from "@drumside/domain/changes/protocol.js";
import { getOrCreate } from "@drumside/domain/values/collections.js";
import { listenForNotifications } from "../database/notifications.js";
import { revokeEndedSessions } from "./revokeEndedSessions.js";
import { RoasteryChannel } from "./RoasteryChannel.js";

const COUNTER_POLL_INTERVAL_MS = 3000;
const HEARTBEAT = JSON.stringify({ type: "heartbeat" });

/** Routes commits, from this process and from others, to the open sockets. */
export function createEventHub(database, log) {
  const { db } = database;
  const id = randomUUID();
  const channels = new Map();

  const listSubscribers = () =>
    [...channels.values()].flatMap((channel) => [...channel.subscribers]);

  function handleNotification({ type, hubId, ...commitRange }) {
    const { roasteryId } = commitRange;
    if (type === "commit") {
      if (hubId !== id) channels.get(roasteryId)?.relayCommit(commitRange);
    } else if (roasteryId) channels.get(roasteryId)?.catchUpSubscribers();
    else for (const channel of channels.values()) channel.catchUpSubscribers();
  }

  // Covers a LISTEN connection that died without an error.
  async function pollCounters() {
    const heads = await db
      .selectFrom("changeCounters")
      .select(["roasteryId", "seq", "commitId"])
      .where("roasteryId", "in", [...channels.keys()])
      .execute();
    for (const head of heads) channels.get(head.roasteryId)?.catchUpTo(head);
  }

  async function sendHeartbeats() {
    const subscribers = listSubscribers();
    await revokeEndedSessions(db, subscribers);
    for (const subscriber of subscribers) {
      subscriber.send(HEARTBEAT);
      // A thousand sends in a row would hold up every request.
      await yieldToEventLoop();
    }
  }

  function repeatTask(task, intervalMs) {
    return setInterval(() => {
      if (channels.size === 0) return;
      task().catch((error) => log.warn({ err: error }, `${task.name} failed`));
    }, intervalMs);
  }

  const stopListening = listenForNotifications(
    database.url,
    handleNotification,
    log,
  );
  const timers = [
    repeatTask(pollCounters, COUNTER_POLL_INTERVAL_MS),
    repeatTask(sendHeartbeats, HEARTBEAT_INTERVAL_MS),
  ];

  return {
    id,

    /** Returns the function that unsubscribes. */
    subscribe(subscriber) {
      const { roasteryId } = subscriber.session;
      const channel = getOrCreate(
        channels,
        roasteryId,
        () => new RoasteryChannel(database, roasteryId, log),
      );
      channel.subscribers.add(subscriber);
      channel.catchUpSubscribers();
      return function unsubscribe() {
        channel.subscribers.delete(subscriber);
        if (channel.subscribers.size === 0) channels.delete(roasteryId);
      };
    },

    publishCommit(summary) {
      channels.get(summary.roasteryId)?.publishCommit(summary);
    },

    close() {
      timers.forEach(clearInterval);
      return stopListening();
    },
  };
}
