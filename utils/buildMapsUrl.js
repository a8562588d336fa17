import { Platform } from "react-native";

// Each phone's own maps app. Apple's link also opens in any browser.
const MAPS_URL_PREFIX = Platform.select({
  android: "geo:0,0?q=",
  default: "https://maps.apple.com/?daddr=",
});

export const buildMapsUrl = (address) =>
  MAPS_URL_PREFIX + encodeURIComponent(address.replace(/\s*\n\s*/g, ", "));
