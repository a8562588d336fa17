import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../components/AppText.js";
import Icon from "../components/Icon.js";
import Touchable from "../components/Touchable.js";
import { useIsNarrow } from "../hooks/useIsNarrow.js";
import { useIsWide } from "../hooks/useIsWide.js";
import { colors, radii, shadows, sizes, spacing } from "../theme/index.js";
import { TAB_ROUTES } from "./routes/tabs.js";

/** The tabs as a bottom bar, or as a side rail in a wide window. */
export default function TabBar({ selectedName, onSelect }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const safeArea = isWide
    ? { paddingTop: insets.top + spacing.page }
    : { paddingBottom: insets.bottom };
  return (
    <View
      role="tablist"
      style={[styles.bar, isWide ? styles.rail : styles.bottomBar, safeArea]}
    >
      {Object.entries(TAB_ROUTES).map(([name, { icon, isRaised }]) => {
        const isSelected = name === selectedName;
        const color = isSelected ? colors.primary : colors.textSecondary;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.tab, !isWide && styles.bottomTab]}
          >
            {isRaised ? (
              <View style={[styles.raisedButton, !isWide && styles.overhang]}>
                <Icon name={icon} size={28} color={colors.onPrimary} />
              </View>
            ) : (
              <Icon name={icon} size={22} color={color} />
            )}
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={isNarrow && styles.narrowLabel}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  bottomBar: { flexDirection: "row" },
  rail: { zIndex: 1, gap: spacing.small, width: sizes.railWidth },
  tab: {
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.tiny,
    paddingVertical: spacing.gap,
  },
  bottomTab: { flex: 1 },
  narrowLabel: { fontSize: 10 },
  raisedButton: {
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 56,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  overhang: { marginTop: -28 },
});
