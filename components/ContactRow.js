import ListRow from "./ListRow.js";
import { openContactUrl } from "./openContactUrl.js";

export default function ContactRow({ icon, text, actionLabel, url }) {
  return (
    <ListRow
      icon={icon}
      title={text}
      subtitle={url && actionLabel}
      onPress={url ? () => openContactUrl(url) : undefined}
    />
  );
}
