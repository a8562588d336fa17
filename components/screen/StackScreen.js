import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, presets, sizes, spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Column from "../Column.js";
import IconButton from "../IconButton.js";
import Row from "../Row.js";
import BottomOverlay from "./BottomOverlay.js";
import CornerGlow from "./CornerGlow.js";
import OfflineBanner from "./OfflineBanner.js";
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
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const columnStyle = [presets.column, isWide && presets.wideColumn];
  return (
    <View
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
        <AppText
          variant="title"
          role="heading"
          align="center"
          numberOfLines={2}
          style={presets.fill}
        >
          {title}
        </AppText>
        <Row style={styles.headerAction}>{headerAction}</Row>
      </Row>
      <OfflineBanner style={styles.banner} />
      <Column style={presets.fill}>
        {toolbar && (
          <Column gap={10} style={columnStyle}>
            {toolbar}
          </Column>
        )}
        <BottomOverlay addAction={addAction} bottom={spacing.gap} />
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollColumn footerHeight={footerHeight} style={columnStyle}>
            {children}
          </ScrollColumn>
        )}
      </Column>
      {footer && (
        <StickyFooter style={columnStyle} onHeightChange={setFooterHeight}>
          {footer}
        </StickyFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingVertical: spacing.gap },
  headerAction: { minWidth: sizes.touchTarget },
  banner: { marginBottom: spacing.gap },
});
