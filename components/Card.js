import { StyleSheet, View } from "react-native";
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
        <Row>
          <AppText
            variant="cardTitle"
            role={isButton ? undefined : "heading"}
            style={presets.fill}
          >
            {title}
          </AppText>
          {accessory}
        </Row>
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
});
