export async function registerLabelRoute() {}
