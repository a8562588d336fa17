import { SCHEMA_VERSION_HEADER } from "@drumside/domain/changes/protocol.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { Subscriber } from "../sync/Subscriber.js";
import { DOWNGRADED_KINDS, downgradeRecords } from "./downgradeRecords.js";

/** Whether a client that names `schemaVersion`, or none, gets the records of 1.0.0. */
export async function isLegacyClient(db, { roasteryId }, schemaVersion) {
  if (schemaVersion !== undefined) return false;
  const row = await db
    .selectFrom("legacyRoasteries")
    .select("roasteryId")
    .where("roasteryId", "=", roasteryId)
    .executeTakeFirst();
  return row !== undefined;
}

const isPlainJson = (reply) =>
  reply.statusCode === 200 &&
  !reply.hasHeader("content-encoding") &&
  /^application\/json/.test(reply.getHeader("content-type"));

/** 1.0.0 cannot follow coffee through a blend, and a recall must not get part of a trace. */
function assertTraceable({ routeOptions }, { roastedStock = [] }) {
  const hasBlend = roastedStock.some(({ parts }) => parts.length > 0);
  if (hasBlend && routeOptions.url.endsWith("/trace")) {
    throw new Refusal(
      "update_required",
      "This coffee went through a blend. Update Drumside to trace it.",
      // That app shows a 422 as a missing lot, without its message.
      { status: 409 },
    );
  }
}

/** Downgrades the `records` of every read. A device takes none from a write's response. */
export function addLegacyResponses(app, { database }) {
  app.addHook("onSend", async (request, reply, payload) => {
    const { method, session, headers } = request;
    if (method !== "GET" || !session || !isPlainJson(reply)) return payload;
    const db = database.preparedDb;
    if (!(await isLegacyClient(db, session, headers[SCHEMA_VERSION_HEADER]))) {
      return payload;
    }
    const body = JSON.parse(payload);
    if (!body.records) return payload;
    assertTraceable(request, body.records);
    const records = await downgradeRecords(
      db,
      session.roasteryId,
      body.records,
    );
    return JSON.stringify({ ...body, records });
  });
}

/** Announces a page that needs downgrading, so that the client pulls it. */
export class LegacySubscriber extends Subscriber {
  sendPage(json, nextCursor) {
    const page = JSON.parse(json);
    if (!DOWNGRADED_KINDS.some((kind) => page.records[kind]?.length > 0)) {
      super.sendPage(json, nextCursor);
      return;
    }
    const content = { records: {}, removed: {}, applied: [] };
    const announcement = {
      ...page,
      ...content,
      cursor: page.since,
      more: true,
    };
    super.sendPage(JSON.stringify(announcement), nextCursor);
  }
}
