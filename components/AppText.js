import { Text } from "react-native";
import { textStyles } from "../theme/index.js";

export default function AppText({
  variant = "body",
  color,
  align,
  style,
  ...textProps
}) {
  return (
    <Text
      style={[
        textStyles[variant],
        color && { color },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
