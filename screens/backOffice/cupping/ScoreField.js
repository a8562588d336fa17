import { stepScore } from "@drumside/domain/quality/stepScore.js";
import { useController } from "react-hook-form";
import { AccessibilityInfo, StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Column from "../../../components/Column.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { colors, presets } from "../../../theme/index.js";
import ScoreScale from "./ScoreScale.js";

function StepButton(buttonProps) {
  return (
    <IconButton
      isFlat
      isRepeatable
      color={colors.primaryPressed}
      {...buttonProps}
    />
  );
}

/**
 * Minus and plus along `scale`, above a ScoreScale if `hasScoreScale`. `toStored`
 * converts a number to the form's value.
 */
export default function ScoreField({
  name,
  label,
  scale,
  hasScoreScale,
  toStored,
}) {
  const {
    field: { value, onChange },
  } = useController({ name });
  const { formatNumber } = useFormat();
  // An imported cupping can lack some of its scores.
  const number = Number(value ?? scale.initial ?? scale.min);

  function stepValue(direction) {
    const score = stepScore(number, scale, direction);
    onChange(toStored(score));
    AccessibilityInfo.announceForAccessibility(formatNumber(score));
  }

  return (
    <Column gap={0}>
      <Row gap={0}>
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
      {hasScoreScale && (
        <ScoreScale
          label={label}
          scale={scale}
          value={value === null ? null : number}
          onChange={(score) => onChange(toStored(score))}
          onStep={stepValue}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 52 },
});
