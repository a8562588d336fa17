import { randomUUID } from "expo-crypto";
import { createApi } from "../api/createApi.js";
import { location } from "./location.js";
import { createNetworkMonitor } from "./network.js";

/** The services that are the same on a phone and in a browser. */
export function createCommonServices(apiUrl) {
  return {
    apiUrl,
    createApi: (session) => createApi({ apiUrl, WebSocket, session }),
    createId: randomUUID,
    location,
    subscribeToNetwork: createNetworkMonitor(apiUrl),
  };
}
