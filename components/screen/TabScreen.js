import { StyleSheet, View } from "react-native";
import { useServices } from "../../hooks/useServices.js";
import { colors, presets, spacing } from "../../theme/index.js";
import Column from "../Column.js";
import BottomOverlay from "./BottomOverlay.js";
import OfflineBanner from "./OfflineBanner.js";
import TabHeader from "./TabHeader.js";

/** The frame of a tab. `toolbar` stays above the content; `addAction` is the + button. Set `isWide` for desk-width tables. */
export default function TabScreen({
  title,
  toolbar,
  addAction,
  isWide,
  children,
}) {
  const { ScreenView = View } = useServices();
  const columnStyle = [presets.column, isWide && presets.wideColumn];
  return (
    <ScreenView title={title} style={styles.screen}>
      <TabHeader title={title} isWide={isWide} />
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
  content: { flex: 1, gap: spacing.gap, paddingTop: spacing.gap },
});
