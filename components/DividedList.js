import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../theme/index.js";

/** Rows inside a Card, with a rule between each two. */
export default function DividedList({ children }) {
  return (
    <View style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.small },
  divided: { borderTopWidth: 1, borderTopColor: colors.surfaceBorder },
});
