import { stepScore } from "@drumside/domain/quality/stepScore.js";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { colors, presets, spacing } from "../../../theme/index.js";

function StepButton(buttonProps) {
  return (
    <IconButton
      isFlat
      color={colors.primaryPressed}
      style={styles.button}
      {...buttonProps}
    />
  );
}

/** Minus and plus along `scale`. `toStored` converts a number to the form's value. */
export default function StepperField({ name, label, scale, toStored }) {
  const {
    field: { value, onChange },
  } = useController({ name });
  const { formatNumber } = useFormat();
  // An imported cupping can lack some of its scores.
  const number = Number(value ?? scale.initial ?? scale.min);
  const stepValue = (direction) =>
    onChange(toStored(stepScore(number, scale, direction)));

  return (
    <Row gap={spacing.tiny}>
      <AppText variant="strong" style={presets.fill}>
        {label}
      </AppText>
      <StepButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={number <= scale.min}
        onPress={() => stepValue(-1)}
      />
      <AppText
        variant="title"
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {value === null ? "–" : formatNumber(value)}
      </AppText>
      <StepButton
        icon="add"
        label={`Increase ${label}`}
        disabled={number >= scale.max}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.surfaceTint },
  value: { minWidth: 52 },
});
