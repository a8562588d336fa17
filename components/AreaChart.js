import { useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { colors, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Column from "./Column.js";
import Row from "./Row.js";

const STROKE_WIDTH = 2;

function buildLinePath(points, width, height) {
  const startX = points[0].x;
  const rangeX = points.at(-1).x - startX || 1;
  const maxY = points.reduce((max, { y }) => Math.max(max, y), 0) || 1;
  const plotHeight = height - 2 * STROKE_WIDTH;
  const coordinates = points.map(({ x, y }) => [
    ((x - startX) / rangeX) * width,
    STROKE_WIDTH + (1 - y / maxY) * plotHeight,
  ]);
  // The last segment draws a single point as a level line.
  return `M${coordinates.join("L")}H${width}`;
}

/**
 * `points` are at least one `{x, y}`, in x order; the y axis starts at 0.
 * `label` describes the chart to a screen reader.
 */
export default function AreaChart({
  label,
  points,
  startLabel,
  endLabel,
  peakLabel,
  height = 96,
}) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const linePath = buildLinePath(points, width, height);
  return (
    <Column gap={spacing.tiny} accessible role="img" aria-label={label}>
      {peakLabel && <AppText variant="caption">{peakLabel}</AppText>}
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.primary} stopOpacity={0.28} />
              <Stop offset="1" stopColor={colors.primary} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={`${linePath}V${height}H0Z`} fill={`url(#${gradientId})`} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Row style={styles.axis}>
        <AppText variant="caption">{startLabel}</AppText>
        <AppText variant="caption">{endLabel}</AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: "space-between" },
});
