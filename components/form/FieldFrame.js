import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { tones } from "../../theme/index.js";
import AppText from "../AppText.js";
import Column from "../Column.js";

/** The label above an input, and its error or hint below. */
export default function FieldFrame({ label, hint, error, style, children }) {
  useAnnouncement(error?.message);
  return (
    <Column gap={4} style={style}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error && (
        <AppText variant="secondary" role="alert" color={tones.red.text}>
          {error.message}
        </AppText>
      )}
      {!error && Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </Column>
  );
}
