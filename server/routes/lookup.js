export async function registerLookupRoute() {}
