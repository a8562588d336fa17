import { once } from "node:events";
import WebSocket from "ws";
import { waitUntil } from "./waitUntil.js";

/** A plain /events socket that has sent nothing. It collects its `messages`. */
export async function openRawSocket(url, options) {
  const socket = new WebSocket(`${url}/events`, options);
  const connection = { socket, messages: [], closeCode: null };
  socket.on("message", (data) => connection.messages.push(JSON.parse(data)));
  socket.on("close", (code) => (connection.closeCode = code));
  await once(socket, "open");
  // A close event follows every error.
  socket.on("error", () => {});
  return connection;
}

/** Sends the handshake, and waits for the first message or for the close. */
export async function subscribeToEvents(url, handshake, options) {
  const connection = await openRawSocket(url, options);
  connection.socket.send(JSON.stringify(handshake));
  await waitUntil(() => connection.messages.length > 0 || connection.closeCode);
  return connection;
}

export async function waitForCloseCode(connection) {
  await waitUntil(() => connection.closeCode);
  return connection.closeCode;
}
