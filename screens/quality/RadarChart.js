import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Text } from "react-native-svg";
import { colors, fonts, tones } from "../../theme/index.js";

// In viewBox units, around the origin. The margins hold the axis labels.
const WIDTH = 320;
const HEIGHT = 236;
const RADIUS = 88;
const LABEL_FRACTION = 1.14;
const RING_FRACTIONS = [0.25, 0.5, 0.75, 1];

function getTextAnchor(x) {
  if (Math.abs(x) < 1) return "middle";
  return x > 0 ? "start" : "end";
}

/** `axes` are three or more `{label, value}`. The centre is `min`, the rim `max`. */
export default function RadarChart({ label, axes, min, max }) {
  function getPoint(index, fraction) {
    const angle = (2 * Math.PI * index) / axes.length;
    return [
      RADIUS * fraction * Math.sin(angle),
      -RADIUS * fraction * Math.cos(angle),
    ];
  }

  const valuePoints = axes.map(({ value }, index) =>
    getPoint(index, Math.max(0, (value - min) / (max - min))),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      >
        {RING_FRACTIONS.map((fraction) => (
          <Polygon
            key={fraction}
            points={axes.map((_, index) => getPoint(index, fraction)).join(" ")}
            fill="none"
            stroke={tones.violet.border}
          />
        ))}
        {axes.map((axis, index) => {
          const [rimX, rimY] = getPoint(index, 1);
          const [labelX, labelY] = getPoint(index, LABEL_FRACTION);
          const [valueX, valueY] = valuePoints[index];
          return (
            <G key={axis.label}>
              <Line
                x1={0}
                y1={0}
                x2={rimX}
                y2={rimY}
                stroke={tones.violet.border}
              />
              <Circle cx={valueX} cy={valueY} r={3} fill={colors.primary} />
              <Text
                x={labelX}
                y={labelY}
                dy={4}
                textAnchor={getTextAnchor(labelX)}
                fontFamily={fonts.regular}
                fontSize={11}
                fill={colors.textSecondary}
              >
                {axis.label}
              </Text>
            </G>
          );
        })}
        <Polygon
          points={valuePoints.join(" ")}
          fill={colors.primary}
          fillOpacity={0.18}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 400,
    aspectRatio: WIDTH / HEIGHT,
  },
});
