import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../theme/index.js";

export default function CornerGlow({ opacity = 0.4 }) {
  return (
    <View style={styles.clip}>
      <View style={[styles.circle, { opacity }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  circle: {
    position: "absolute",
    top: -120,
    right: -90,
    width: 260,
    height: 260,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
