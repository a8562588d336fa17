import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSyncSummary } from "../../hooks/useSyncSummary.js";
import { colors, radii, sizes, spacing, tones } from "../../theme/index.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Touchable from "../Touchable.js";

export default function SyncChip() {
  const navigation = useNavigation();
  const { label, tone, icon } = useSyncSummary();
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      onPress={() => navigation.navigate("SyncStatus")}
      style={styles.target}
    >
      <Row gap={6} style={styles.chip}>
        <Icon name={icon} size={15} color={tones[tone].text} />
        <AppText variant="pill" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", minHeight: sizes.touchTarget },
  chip: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 7,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
