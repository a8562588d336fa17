import { analyticsEventSchema } from "@drumside/domain/analytics/analyticsEvent.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { sql } from "kysely";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { z } from "zod";
import { consumePoint } from "../auth/rateLimits.js";

export const MAX_EVENTS_PER_MINUTE = 300;

const ROUTE_OPTIONS = {
  config: {
    summary: "Count an anonymous usage event",
    body: analyticsEventSchema,
    status: 202,
    response: z.object({}),
    isPublic: true,
  },
  // A log line would give the event an exact time.
  logLevel: "silent",
};

function countEvent(db, { event, position }) {
  const day = new Date().toISOString().slice(0, 10);
  return db
    .insertInto("analyticsCounts")
    .values({ day, event, ...position, eventCount: 1 })
    .onConflict((conflict) =>
      conflict
        .expression(
          sql`day, event, coalesce(latitude, 'NaN'), coalesce(longitude, 'NaN')`,
        )
        .doUpdateSet({ eventCount: sql`analytics_counts.event_count + 1` }),
    )
    .execute();
}

export async function registerAnalyticsRoute(app, { database }) {
  const limiter = new RateLimiterMemory({
    points: MAX_EVENTS_PER_MINUTE,
    duration: 60,
  });

  app.post("/analytics", ROUTE_OPTIONS, async (request, reply) => {
    await consumePoint(limiter, request.ip);
    const event = parseInput(analyticsEventSchema, request.body);
    await countEvent(database.db, event);
    return reply.code(202).send({});
  });
}
