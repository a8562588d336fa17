import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "../../hooks/useServices.js";
import { colors, presets, sizes, spacing } from "../../theme/index.js";
import Column from "../Column.js";
import IconButton from "../IconButton.js";
import Row from "../Row.js";
import BottomOverlay from "./BottomOverlay.js";
import CornerGlow from "./CornerGlow.js";
import OfflineBanner from "./OfflineBanner.js";
import ScreenTitle from "./ScreenTitle.js";
import ScrollColumn from "./ScrollColumn.js";
import StickyFooter from "./StickyFooter.js";

/**
 * The frame of a pushed screen. `footer` stays under the content. Set
 * `hasOwnScroll` when the content is a list, and `isWide` for desk-width tables.
 */
export default function StackScreen({
  title,
  headerAction,
  toolbar,
  footer,
  addAction,
  hasOwnScroll,
  isWide,
  children,
}) {
  const navigation = useNavigation();
  const { ScreenView = View } = useServices();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const columnStyle = [presets.column, isWide && presets.wideColumn];
  return (
    <ScreenView
      title={title}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <CornerGlow />
      <Row style={[columnStyle, styles.header]}>
        <IconButton
          icon="arrow-back"
          label="Back"
          onPress={navigation.goBack}
        />
        <ScreenTitle title={title} align="center" />
        <Row style={styles.headerAction}>{headerAction}</Row>
      </Row>
      <OfflineBanner style={styles.banner} />
      <Column style={presets.fill}>
        {toolbar && (
          <Column gap={10} style={columnStyle}>
            {toolbar}
          </Column>
        )}
        {/* In Tab order the toast precedes a list, or else the footer. */}
        {!hasOwnScroll && (
          <ScrollColumn footerHeight={footerHeight} style={columnStyle}>
            {children}
          </ScrollColumn>
        )}
        <BottomOverlay addAction={addAction} bottom={spacing.gap} />
        {hasOwnScroll && children}
      </Column>
      {footer && (
        <StickyFooter style={columnStyle} onHeightChange={setFooterHeight}>
          {footer}
        </StickyFooter>
      )}
    </ScreenView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingVertical: spacing.gap },
  headerAction: { minWidth: sizes.touchTarget },
  banner: { marginBottom: spacing.gap },
});
