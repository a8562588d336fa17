export async function registerHistoryRoutes() {}
