import { StyleSheet } from "react-native";
import { useIsNarrow } from "../hooks/useIsNarrow.js";
import { presets, spacing, tones } from "../theme/index.js";
import RadioPills from "./RadioPills.js";
import Row from "./Row.js";

/** RadioPills that share the width: two to four, unless `canWrap`. */
export default function Segments({ label, canWrap = false, ...pillProps }) {
  // Equal widths would break a long word.
  const isWrapping = useIsNarrow() || canWrap;
  return (
    <Row
      isWrapping={isWrapping}
      role="radiogroup"
      aria-label={label}
      align="stretch"
      gap={pillProps.isQuiet ? 0 : spacing.small}
    >
      <RadioPills
        {...pillProps}
        style={[styles.segment, isWrapping ? presets.grow : presets.fill]}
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
