import { StyleSheet } from "react-native";
import { useIsNarrow } from "../hooks/useIsNarrow.js";
import { presets, spacing, tones } from "../theme/index.js";
import RadioPills from "./RadioPills.js";
import Row from "./Row.js";

/** Two to four RadioPills that share the width. */
export default function Segments({ label, ...pillProps }) {
  // Equal widths would break a long word.
  const isNarrow = useIsNarrow();
  return (
    <Row
      isWrapping={isNarrow}
      role="radiogroup"
      aria-label={label}
      align="stretch"
      gap={pillProps.isQuiet ? 0 : spacing.small}
    >
      <RadioPills
        {...pillProps}
        style={[styles.segment, isNarrow ? presets.grow : presets.fill]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacing.tiny,
    borderColor: tones.violet.border,
  },
});
