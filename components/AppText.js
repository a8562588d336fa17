import { Text } from "react-native";
import { MAX_FONT_SCALE, textStyles } from "../theme/index.js";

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
        color && { color },
        { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
