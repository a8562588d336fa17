import { roundPosition } from "@drumside/domain/analytics/analyticsEvent.js";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

export const location = {
  /** Resolves to "granted", "denied" or "undetermined". */
  getPermission: async () => (await getForegroundPermissionsAsync()).status,

  requestPermission: async () =>
    (await requestForegroundPermissionsAsync()).status,

  /** Resolves to the rounded position, or undefined. It never shows a prompt. */
  async getCoarsePosition() {
    if ((await location.getPermission()) !== "granted") return undefined;
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.Lowest,
      mayShowUserSettingsDialog: false,
    });
    return roundPosition(coords);
  },
};
