import { StyleSheet, View } from "react-native";
import { radii, sizes, tones } from "../theme/index.js";
import Icon from "./Icon.js";

export default function IconTile({
  icon,
  tone = "violet",
  size = sizes.touchTarget,
}) {
  const { text, fill } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
});
