export async function registerInvitationRoute() {}
