import { setTimeout as sleep } from "node:timers/promises";

/**
 * Each resolves to the response that the device gets, or to nothing for a reset
 * connection. `forward()` sends the request to either server.
 */
export const REQUEST_FAULTS = {
  async requestLost() {},

  async responseLost({ forward }) {
    await forward();
  },

  requestDuplicated: ({ forward }) => Promise.race([forward(), forward()]),

  // The device has given up, so its later requests overtake this one.
  async requestDelayed({ forward, delayMs, runInBackground }) {
    runInBackground(sleep(delayMs).then(forward));
  },

  responseDelayed: async ({ forward, delayMs }) =>
    sleep(delayMs, await forward()),

  async responseRepeated({ forward, previousResponse }) {
    await forward();
    return previousResponse;
  },
};
