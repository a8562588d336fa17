import { fromLocalDate } from "@drumside/domain/values/dates.js";

/**
 * Returns `trackScreen(routeName)`, which reports each screen once a day and
 * drops the event on any failure. `publicApi` sends no token.
 */
export function createScreenTracker({ publicApi, location }) {
  let currentDay;
  let reportedRouteNames;

  return async function trackScreen(routeName) {
    const today = fromLocalDate(new Date());
    if (today !== currentDay) {
      currentDay = today;
      reportedRouteNames = new Set();
    }
    if (reportedRouteNames.has(routeName)) return;
    reportedRouteNames.add(routeName);

    const position = await location.getCoarsePosition().catch(() => undefined);
    await publicApi
      .sendAnalyticsEvent(`screen:${routeName}`, position)
      .catch(() => {});
  };
}
