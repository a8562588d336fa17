export async function registerRoastingRoutes() {}
