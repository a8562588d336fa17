import {
  addStroke,
  formatStroke,
  toBoxPoint,
} from "@drumside/domain/delivery/signature.js";
import { useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import { colors, radii, spacing, tones } from "../../theme/index.js";
import Signature from "./Signature.js";

const claimTouch = () => true;
const refuseTermination = () => false;

/**
 * `value` is a signature's path, or null. Keep the pad outside any ScrollView,
 * which on iOS would take over a vertical stroke.
 */
export default function SignaturePad({ value, onChange }) {
  const padWidth = useRef(null);
  const drawing = useRef(null);
  const [strokePath, setStrokePath] = useState("");

  function addPoint({ nativeEvent: { pageX, pageY } }) {
    const { originX, originY, points } = drawing.current;
    const point = { x: pageX - originX, y: pageY - originY };
    points.push(toBoxPoint(point, padWidth.current));
    setStrokePath(formatStroke(points));
  }

  function startStroke(event) {
    // On Android, a later event's location is relative to the view under the finger.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    drawing.current = {
      originX: pageX - locationX,
      originY: pageY - locationY,
      points: [],
    };
    addPoint(event);
  }

  function endStroke() {
    onChange(addStroke(value, drawing.current.points));
    setStrokePath("");
  }

  const path = (value ?? "") + strokePath;
  return (
    <View
      accessible
      role="img"
      aria-label={value ? "Signature pad, signed" : "Signature pad, empty"}
      onLayout={({ nativeEvent }) => {
        padWidth.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={claimTouch}
      onResponderTerminationRequest={refuseTermination}
      onResponderGrant={startStroke}
      onResponderMove={addPoint}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
      style={styles.pad}
    >
      <View style={styles.baseline}>
        {!path && (
          <AppText variant="secondary" align="center">
            Sign here with a finger
          </AppText>
        )}
      </View>
      <Signature path={path} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    overflow: "hidden",
    borderRadius: radii.input,
    backgroundColor: colors.surfaceTint,
    ...Platform.select({ web: { touchAction: "none", userSelect: "none" } }),
  },
  baseline: {
    position: "absolute",
    right: spacing.page,
    bottom: "22%",
    left: spacing.page,
    borderBottomWidth: 1,
    borderBottomColor: tones.violet.border,
    pointerEvents: "none",
  },
});
