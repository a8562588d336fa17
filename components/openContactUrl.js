import { openURL } from "expo-linking";
import { showToast } from "../store/toastStore.js";

export function openContactUrl(url) {
  openURL(url).catch(() => showToast("No app on this device can open this."));
}
