import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../components/AppText.js";
import Icon from "../components/Icon.js";
import Touchable from "../components/Touchable.js";
import { useIsWide } from "../hooks/useIsWide.js";
import { colors, presets, radii, shadows, spacing } from "../theme/index.js";
import { getLabelFontSize } from "./getLabelFontSize.js";

const LINE_HEIGHT_EM = 1.45;

/** An icon over a label, in the bottom bar or the side rail. */
export default function NavigationItem({
  label,
  icon,
  isRaised,
  isSelected,
  ...touchableProps
}) {
  const isWide = useIsWide();
  const fontSize = getLabelFontSize(useWindowDimensions());
  const color = isSelected ? colors.primary : colors.textSecondary;
  return (
    <Touchable
      style={[styles.item, !isWide && presets.fill]}
      // iOS enlarges the label on a long press, as it does in its own tab bar.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      {...touchableProps}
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
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM) }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.tiny,
    paddingVertical: spacing.gap,
    borderRadius: radii.tile,
  },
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
