import { StyleSheet } from "react-native";
import { spacing, tones } from "../theme/index.js";
import RadioPills from "./RadioPills.js";
import Row from "./Row.js";

/** Two to four RadioPills that share the width. */
export default function Segments({ label, ...pillProps }) {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      gap={pillProps.isQuiet ? 0 : spacing.small}
    >
      <RadioPills {...pillProps} style={styles.segment} />
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    paddingHorizontal: spacing.tiny,
    borderColor: tones.violet.border,
  },
});
