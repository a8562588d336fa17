import { openURL } from "expo-linking";
import { showErrorToast } from "../store/toastStore.js";

export function openContactUrl(url) {
  openURL(url).catch(() =>
    showErrorToast("No app on this device can open this."),
  );
}
