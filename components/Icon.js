import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { colors } from "../theme/index.js";

export const iconFontFiles = Ionicons.font;

/** Decorative: the control around it carries the label. */
function Icon({ name, size = 20, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export default memo(Icon);
