import { SIGNATURE_BOX } from "@drumside/domain/delivery/signature.js";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "../../theme/index.js";

const { width, height } = SIGNATURE_BOX;

/** Draws a signature's `path` across the available width. */
export default function Signature({ path, ...viewProps }) {
  return (
    <View style={styles.frame} {...viewProps}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {Boolean(path) && (
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", aspectRatio: width / height, pointerEvents: "none" },
});
