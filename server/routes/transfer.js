export async function registerTransferRoutes() {}
