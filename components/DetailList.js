import { presets, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Column from "./Column.js";
import Row from "./Row.js";

/** `details` maps labels to texts. Empty ones are left out. */
export default function DetailList({ details }) {
  const entries = Object.entries(details).filter(([, text]) => text);
  if (entries.length === 0) return null;
  return (
    <Column gap={spacing.small}>
      {entries.map(([label, text]) => (
        <Row key={label} gap={spacing.card} align="flex-start">
          <AppText variant="secondary">{label}</AppText>
          <AppText align="right" selectable style={presets.fill}>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
