import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Column from "./Column.js";
import Icon from "./Icon.js";
import ProgressBar from "./ProgressBar.js";

/** `steps` are `{label, icon}`; those up to `currentIndex` show as reached. */
export default function ProgressSteps({ label, steps, currentIndex }) {
  return (
    <Column gap={10}>
      <ProgressBar label={label} fraction={(currentIndex + 1) / steps.length} />
      <View style={styles.steps} aria-hidden>
        {steps.map((step, index) => {
          const isReached = index <= currentIndex;
          return (
            <View key={step.label} style={styles.step}>
              <View style={[styles.marker, isReached && styles.reachedMarker]}>
                <Icon
                  name={step.icon}
                  size={15}
                  color={isReached ? colors.onPrimary : colors.textSecondary}
                />
              </View>
              <AppText
                variant="caption"
                color={isReached ? colors.text : colors.textSecondary}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {step.label}
              </AppText>
            </View>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", marginHorizontal: -spacing.small },
  step: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: spacing.tiny },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    width: 28,
    height: 28,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radii.round,
  },
  reachedMarker: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  label: { letterSpacing: -0.1 },
});
