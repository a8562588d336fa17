export async function registerAnalyticsRoute() {}
