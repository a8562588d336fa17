import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import Row from "../../components/Row.js";
import { useCurrentUser, useRoastery } from "../../hooks/useWorkspace.js";
import {
  colors,
  presets,
  radii,
  spacing,
  statuses,
} from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";

function getInitials(name) {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join("")
    .toUpperCase();
}

export default function ProfileCard() {
  const user = useCurrentUser();
  const roastery = useRoastery();
  return (
    <Card>
      <Row gap={spacing.card}>
        <View aria-hidden style={styles.avatar}>
          <AppText
            variant="title"
            color={colors.primaryPressed}
            allowFontScaling={false}
          >
            {getInitials(user.name)}
          </AppText>
        </View>
        <View style={presets.fill}>
          <AppText variant="title">{user.name}</AppText>
          <AppText variant="secondary">
            {joinDetails(statuses.role[user.role].label, roastery.name)}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: 64,
    height: 64,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTint,
  },
});
