import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../theme/index.js";
import AppText from "../AppText.js";

const START_TIMEOUT_MS = 4000;

// Android reports no error for a busy camera, and opens it once it is free.
const BUSY_HINT =
  "Waiting for the camera. Close any app that is using it, or type the code below.";

// expo-camera passes on only the first code that Android finds in a frame.
const AIMING_HINT = Platform.select({ android: "Keep one label in view" });

/** Text over the camera's preview. */
export default function CameraHint({ hasStarted }) {
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (hasStarted) return undefined;
    const timer = setTimeout(() => setIsOverdue(true), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasStarted]);

  const hint = hasStarted ? AIMING_HINT : isOverdue && BUSY_HINT;
  if (!hint) return null;
  return (
    <View style={styles.hint}>
      <AppText variant="secondary" color={colors.onPrimary} align="center">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    top: 0,
    alignSelf: "center",
    margin: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.tile,
    backgroundColor: colors.viewfinder,
  },
});
