import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import Icon from "../../../components/Icon.js";
import Touchable from "../../../components/Touchable.js";
import { colors, radii, spacing } from "../../../theme/index.js";
import { ACTION_WIDTH } from "./useSwipe.js";

/** What a swipe uncovers at the row's "leading" or "trailing" `edge`. */
export default function SwipeAction({ edge, icon, label, color, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.action, edgeStyles[edge], { backgroundColor: color }]}
    >
      <Icon name={icon} size={22} color={colors.onPrimary} />
      <AppText variant="pill" color={colors.onPrimary}>
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  action: {
    position: "absolute",
    top: 1,
    bottom: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tiny,
    // It extends under the card's rounded corners.
    width: ACTION_WIDTH + 2 * radii.card,
    borderRadius: radii.card,
  },
});

const edgeStyles = StyleSheet.create({
  leading: { left: 1, paddingRight: 2 * radii.card },
  trailing: { right: 1, paddingLeft: 2 * radii.card },
});
