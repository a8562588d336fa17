import { PixelRatio, StyleSheet, View } from "react-native";
import { colors, presets, radii, sizes, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import IconTile from "./IconTile.js";
import Row from "./Row.js";
import Touchable from "./Touchable.js";

const MIN_TEXT_WIDTH_PCT = 50;
const MAX_TEXT_WIDTH_PCT = 75;

/** Large text needs more of the line, or its words break beside the value. */
const getTextBasis = () =>
  `${Math.min(MIN_TEXT_WIDTH_PCT * PixelRatio.getFontScale(), MAX_TEXT_WIDTH_PCT)}%`;

/** A row of a menu or a log. `children` go under the subtitle. */
export default function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  accessory,
  onPress,
  children,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Row isWrapping style={[presets.fill, styles.content]}>
        <View style={[styles.text, { flexBasis: getTextBasis() }]}>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary">{subtitle}</AppText>
          )}
          {children}
        </View>
        {value !== undefined && (
          <AppText variant="strong" align="right" style={styles.value}>
            {value}
          </AppText>
        )}
      </Row>
      {accessory}
      {onPress && (
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
    // Keeps the focus ring clear of the content.
    marginHorizontal: -spacing.small,
    paddingHorizontal: spacing.small,
    borderRadius: radii.tile,
  },
  content: { rowGap: 0 },
  // A value too long for the rest of the line wraps under the text, unbroken.
  text: { flexGrow: 1 },
  value: { maxWidth: "100%", marginLeft: "auto" },
});
