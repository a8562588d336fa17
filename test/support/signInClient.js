import { createTestClient } from "./httpClient.js";

let clientCount = 0;

export const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");

/**
 * Sign-in calls to `url`. Each client reports an IP address of its own, which
 * a server with TRUST_PROXY=loopback counts separately.
 */
export function createSignInClient(
  url,
  inbox,
  ipAddress = `192.0.2.${++clientCount}`,
) {
  const client = createTestClient(url, null, { "x-forwarded-for": ipAddress });
  const requestCode = (email) => client.post("/auth/otp", { email });
  const verifyCode = (email, code, fields) =>
    client.post("/auth/verify", { email, code, ...fields });

  async function receiveCode(email) {
    await requestCode(email);
    return (await inbox.takeMessage(email)).code;
  }

  return {
    requestCode,
    verifyCode,
    receiveCode,
    signIn: async (email, fields) =>
      verifyCode(email, await receiveCode(email), fields),
  };
}
