import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../theme/index.js";
import AppText from "./AppText.js";

function getInitials(name) {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join("")
    .toUpperCase();
}

export default function Avatar({ name, isLarge }) {
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <AppText
        variant={isLarge ? "title" : "strong"}
        color={colors.primaryPressed}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTint,
  },
  large: { width: 64, height: 64, borderWidth: 2, borderColor: colors.accent },
});
