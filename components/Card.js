import { StyleSheet, View } from "react-native";
import { useIsNarrow } from "../hooks/useIsNarrow.js";
import {
  colors,
  getGapStyle,
  presets,
  radii,
  spacing,
} from "../theme/index.js";
import AppText from "./AppText.js";
import Row from "./Row.js";
import Touchable from "./Touchable.js";

/** In a narrow window, an accessory that would break the title goes under it. */
function CardHeader({ title, role, accessory }) {
  const isNarrow = useIsNarrow();
  return (
    <Row isWrapping={isNarrow} style={styles.header}>
      <AppText
        variant="cardTitle"
        role={role}
        style={isNarrow ? presets.grow : presets.fill}
      >
        {title}
      </AppText>
      {accessory}
    </Row>
  );
}

/** With `onPress` the whole card is a button. `accessory` sits beside the title. */
export default function Card({
  title,
  accessory,
  gap = spacing.gap,
  style,
  children,
  ...containerProps
}) {
  const isButton = containerProps.onPress !== undefined;
  const Container = isButton ? Touchable : View;
  return (
    <Container
      style={[styles.card, getGapStyle(gap), style]}
      {...containerProps}
    >
      {title !== undefined && (
        <CardHeader
          title={title}
          role={isButton ? undefined : "heading"}
          accessory={accessory}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: { justifyContent: "flex-end", rowGap: spacing.tiny },
});
