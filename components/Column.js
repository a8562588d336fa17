import { View } from "react-native";
import { spacing } from "../theme/index.js";

export default function Column({ gap = spacing.gap, style, ...viewProps }) {
  return <View style={[{ gap }, style]} {...viewProps} />;
}
