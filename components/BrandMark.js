import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { colors } from "../theme/index.js";

/** Drumside's mark: a bean inside a roasting drum, seen from the end. */
export default function BrandMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle
        cx={48}
        cy={48}
        r={41}
        fill="none"
        stroke={colors.accent}
        strokeWidth={7}
        strokeLinecap="round"
        strokeDasharray="72 13.87"
      />
      <G transform="rotate(32 48 48)">
        <Ellipse cx={48} cy={48} rx={19} ry={26} fill={colors.onPrimary} />
        <Path
          d="M48 22c-10 16 10 36 0 52"
          fill="none"
          stroke={colors.primaryDeep}
          strokeWidth={4}
        />
      </G>
    </Svg>
  );
}
