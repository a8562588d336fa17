import { StyleSheet } from "react-native";
import { colors, sizes } from "../theme/index.js";
import AppText from "./AppText.js";
import IconButton from "./IconButton.js";
import Row from "./Row.js";
import Touchable from "./Touchable.js";

/**
 * Steps through days or periods, as named by `noun`. `onStep` gets 1 or -1, and
 * `onChoose` handles a press on the `title` and its `chooseLabel`.
 */
export default function DateStepper({
  noun,
  title,
  chooseLabel,
  hasPrevious = true,
  hasNext = true,
  onStep,
  onChoose,
}) {
  return (
    <Row gap={0}>
      <IconButton
        isFlat
        isRepeatable
        icon="chevron-back"
        label={`Previous ${noun}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Touchable onPress={onChoose} style={styles.title}>
        <AppText variant="cardTitle" align="center">
          {title}
        </AppText>
        <AppText variant="pill" color={colors.primaryPressed}>
          {chooseLabel}
        </AppText>
      </Touchable>
      <IconButton
        isFlat
        isRepeatable
        icon="chevron-forward"
        label={`Next ${noun}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
  },
});
