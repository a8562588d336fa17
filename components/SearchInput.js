import { StyleSheet } from "react-native";
import { colors, sizes } from "../theme/index.js";
import Input from "./form/Input.js";
import IconButton from "./IconButton.js";

export default function SearchInput({ style, ...inputProps }) {
  const { placeholder, value, onChangeText } = inputProps;
  return (
    <Input
      role="searchbox"
      label={`Search: ${placeholder}`}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        value !== "" && (
          <IconButton
            isFlat
            icon="close"
            label="Clear search"
            onPress={() => onChangeText("")}
          />
        )
      }
      style={[styles.box, style]}
      textStyle={styles.text}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget + 4,
    paddingRight: 2,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  text: { paddingVertical: 10 },
});
