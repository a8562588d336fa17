import { StyleSheet, View } from "react-native";
import { colors, radii } from "../theme/index.js";

/** `fraction` is between 0 and 1. */
export default function ProgressBar({ label, fraction }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  fill: {
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
