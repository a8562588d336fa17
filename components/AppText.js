import { Platform, Text } from "react-native";
import {
  createStyleGetter,
  MAX_FONT_SCALE,
  textStyles,
} from "../theme/index.js";

// iOS shrinks the font but not its line height, so a frame that is rounded below
// that height fits no font size, and the text falls to 4 points.
const FITTED_STYLE = Platform.select({ ios: { lineHeight: undefined } });

const getColorStyle = createStyleGetter((color) => ({ color }));
const getAlignStyle = createStyleGetter((textAlign) => ({ textAlign }));

export default function AppText({
  variant = "body",
  color,
  // Explicit, so that a name in a right-to-left script stays in its column.
  align = "left",
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        color && getColorStyle(color),
        getAlignStyle(align),
        style,
        textProps.adjustsFontSizeToFit && FITTED_STYLE,
      ]}
      {...textProps}
    />
  );
}
