import { openURL } from "expo-linking";
import { showToast } from "../store/toastStore.js";
import ListRow from "./ListRow.js";

export default function ContactRow({ icon, text, actionLabel, url }) {
  function openContact() {
    openURL(url).catch(() => showToast("No app on this device can open this."));
  }
  return (
    <ListRow
      icon={icon}
      title={text}
      subtitle={url && actionLabel}
      onPress={url ? openContact : undefined}
    />
  );
}
