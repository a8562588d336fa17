import { useState } from "react";
import { createScreenTracker } from "../store/screenTracker.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";

/** Returns `trackScreen(routeName)`, which sends an anonymous analytics event. */
export function useScreenTracker() {
  const { location } = useServices();
  const publicApi = useSession((state) => state.publicApi);
  const [trackScreen] = useState(() =>
    createScreenTracker({ publicApi, location }),
  );
  return trackScreen;
}
