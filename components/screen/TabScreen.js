import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsNarrow } from "../../hooks/useIsNarrow.js";
import { useServices } from "../../hooks/useServices.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { colors, gradients, presets, spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Column from "../Column.js";
import IconButton from "../IconButton.js";
import Row from "../Row.js";
import BottomOverlay from "./BottomOverlay.js";
import CornerGlow from "./CornerGlow.js";
import OfflineBanner from "./OfflineBanner.js";
import SyncChip from "./SyncChip.js";

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** The frame of a tab. `toolbar` stays above the content; `addAction` is the + button. Set `isWide` for desk-width tables. */
export default function TabScreen({
  title,
  toolbar,
  addAction,
  isWide,
  children,
}) {
  const navigation = useNavigation();
  const { ScreenView = View } = useServices();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const roastery = useRoastery();
  const columnStyle = [presets.column, isWide && presets.wideColumn];
  return (
    <ScreenView title={title} style={styles.screen}>
      <LightStatusBar />
      <LinearGradient
        colors={gradients.header}
        {...GRADIENT_DIRECTION}
        style={{ paddingTop: insets.top }}
      >
        <CornerGlow opacity={0.25} />
        <Row style={[columnStyle, styles.header]}>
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
      <OfflineBanner />
      <View style={styles.content}>
        {toolbar && (
          <Column gap={10} style={columnStyle}>
            {toolbar}
          </Column>
        )}
        <BottomOverlay addAction={addAction} bottom={24} />
        {children}
      </View>
    </ScreenView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingTop: spacing.page, paddingBottom: spacing.gap },
  content: { flex: 1, gap: spacing.gap, paddingTop: spacing.gap },
});
