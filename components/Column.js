import { View } from "react-native";
import { getGapStyle, spacing } from "../theme/index.js";

export default function Column({ gap = spacing.gap, style, ...viewProps }) {
  return <View style={[getGapStyle(gap), style]} {...viewProps} />;
}
