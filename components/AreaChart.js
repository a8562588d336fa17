import { useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { colors, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Column from "./Column.js";
import Row from "./Row.js";

const STROKE_WIDTH = 2;

function buildPaths(points, width, height) {
  const startX = points[0].x;
  const rangeX = points.at(-1).x - startX || 1;
  const maxY = points.reduce((max, { y }) => Math.max(max, y), 0);
  const minY = points.reduce((min, { y }) => Math.min(min, y), 0);
  const rangeY = maxY - minY || 1;
  const plotHeight = height - 2 * STROKE_WIDTH;
  const scaleY = (y) => STROKE_WIDTH + (1 - (y - minY) / rangeY) * plotHeight;
  const coordinates = points.map(({ x, y }) => [
    ((x - startX) / rangeX) * width,
    scaleY(y),
  ]);
  // The last segment draws a single point as a level line.
  const linePath = `M${coordinates.join("L")}H${width}`;
  return { linePath, areaPath: `${linePath}V${scaleY(0)}H0Z` };
}

/**
 * `points` are at least one `{x, y}`, in x order; the y axis includes 0.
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
  const { linePath, areaPath } = buildPaths(points, width, height);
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
          <Path d={areaPath} fill={`url(#${gradientId})`} />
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
