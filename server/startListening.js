import { SetupError } from "./SetupError.js";

/** Starts listening and returns the server's URL. */
export async function startListening(app, { HOST, PORT }) {
  try {
    return await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    if (!["listen", "getaddrinfo"].includes(error.syscall)) throw error;
    throw new SetupError(
      error.code === "EADDRINUSE"
        ? `Port ${PORT} is in use, perhaps by another Drumside. Stop that program, or set PORT.`
        : `Cannot listen on ${HOST}:${PORT} (${error.code}). Check HOST and PORT.`,
    );
  }
}
