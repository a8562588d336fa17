import { SetupError } from "./SetupError.js";

/** Starts listening and returns the server's URL. */
export async function startListening(app, { HOST, PORT }) {
  try {
    return await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    if (error.code !== "EADDRINUSE") throw error;
    throw new SetupError(
      `Port ${PORT} is in use, perhaps by another Drumside. Stop that program, or set PORT.`,
    );
  }
}
