import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsNarrow } from "../../hooks/useIsNarrow.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { colors, gradients, presets, spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import IconButton from "../IconButton.js";
import Row from "../Row.js";
import CornerGlow from "./CornerGlow.js";
import SyncChip from "./SyncChip.js";

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

function TabHeader({ title, isWide }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const roastery = useRoastery();
  return (
    <>
      <LightStatusBar />
      <LinearGradient
        colors={gradients.header}
        {...GRADIENT_DIRECTION}
        style={{ paddingTop: insets.top }}
      >
        <CornerGlow opacity={0.25} />
        <Row
          style={[presets.column, isWide && presets.wideColumn, styles.header]}
        >
          <View style={presets.fill}>
            <AppText
              variant="secondary"
              color={colors.onPrimary}
              numberOfLines={1}
            >
              {roastery.name}
            </AppText>
            <AppText
              variant={isNarrow ? "title" : "tabTitle"}
              role="heading"
              color={colors.onPrimary}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </AppText>
          </View>
          <SyncChip />
          <IconButton
            icon="ellipsis-horizontal"
            label="More"
            color={colors.primaryPressed}
            onPress={() => navigation.navigate("More")}
          />
        </Row>
      </LinearGradient>
    </>
  );
}

export default memo(TabHeader);

const styles = StyleSheet.create({
  header: { paddingTop: spacing.page, paddingBottom: spacing.gap },
});
