import { listScaleValues } from "@drumside/domain/quality/stepScore.js";
import {
  appendScoreKey,
  parseTypedScore,
} from "@drumside/domain/quality/typedScore.js";
import { selectionAsync } from "expo-haptics";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  PointerType,
} from "react-native-gesture-handler";
import AppText from "../../../components/AppText.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { colors, radii, shadows, sizes } from "../../../theme/index.js";

const THUMB_SIZE = 36;
const QUARTER_STEP = 0.25;
// Keeps the thumb inside the track at both ends.
const TRACK_PADDING = 14;
const DIRECTIONS_BY_ACTION = { increment: 1, decrement: -1 };
const DIRECTIONS_BY_KEY = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const ACCESSIBILITY_ACTIONS = Object.keys(DIRECTIONS_BY_ACTION).map((name) => ({
  name,
}));

function Mark({ value, selectedValue }) {
  const { formatNumber } = useFormat();
  const isSelected = value === selectedValue;
  const isUnderThumb = Math.abs(value - selectedValue) === QUARTER_STEP;
  if (isUnderThumb) return null;
  if (!isSelected && !Number.isInteger(value)) {
    return <View style={styles.dot} />;
  }
  return (
    <View style={[styles.numeral, isSelected && styles.thumb]}>
      <AppText
        variant="pill"
        maxFontSizeMultiplier={1.2}
        color={isSelected ? colors.onPrimary : colors.primaryPressed}
      >
        {formatNumber(value)}
      </AppText>
    </View>
  );
}

/** A ruler to tap or drag along. Arrow keys step, and a score can be typed. */
export default function ScoreScale({ label, scale, value, onChange, onStep }) {
  const [trackWidth, setTrackWidth] = useState(0);
  const typedText = useRef("");
  const values = listScaleValues(scale);

  function selectAt({ x, pointerType }) {
    // Enter and Space arrive as a tap on the center of the track.
    if (pointerType === PointerType.KEY) return;
    typedText.current = "";
    const fraction = (x - TRACK_PADDING) / (trackWidth - 2 * TRACK_PADDING);
    const index = Math.floor(fraction * values.length);
    const nextValue = values[Math.max(0, Math.min(values.length - 1, index))];
    if (nextValue === value) return;
    selectionAsync();
    onChange(nextValue);
  }

  function handleKeyDown(event) {
    const { key } = event.nativeEvent;
    typedText.current = appendScoreKey(typedText.current, key, scale);
    const typedScore = parseTypedScore(typedText.current, scale);
    if (key in DIRECTIONS_BY_KEY) {
      event.preventDefault();
      onStep(DIRECTIONS_BY_KEY[key]);
    } else if (typedScore !== null) {
      onChange(typedScore);
    }
  }

  // A vertical drag fails both gestures, so scrolling the form changes no score.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-8, 8])
      .failOffsetY([-8, 8])
      .onStart(selectAt)
      .onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).maxDistance(8).onStart(selectAt),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // On iOS, role="slider" does not set the adjustable trait.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={values.length - 1}
        // The native props take integers only, so they hold the index.
        aria-valuenow={Math.max(
          0,
          values.findIndex((other) => other >= value),
        )}
        aria-valuetext={String(value ?? "Not scored")}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(DIRECTIONS_BY_ACTION[nativeEvent.actionName])
        }
        onKeyDown={handleKeyDown}
        onBlur={() => {
          typedText.current = "";
        }}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        {values.map((markValue) => (
          <View
            key={markValue}
            style={[styles.slot, markValue === value && styles.raised]}
          >
            <Mark value={markValue} selectedValue={value} />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const centered = { alignItems: "center", justifyContent: "center" };

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    height: sizes.touchTarget,
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTint,
  },
  slot: { ...centered, flex: 1 },
  raised: { zIndex: 1 },
  dot: {
    width: 4,
    height: 4,
    borderRadius: radii.round,
    opacity: 0.4,
    backgroundColor: colors.primary,
  },
  numeral: { ...centered, width: THUMB_SIZE, height: THUMB_SIZE },
  thumb: {
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
});
