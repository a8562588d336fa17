import { StyleSheet } from "react-native";
import { useIsNarrow } from "../hooks/useIsNarrow.js";
import { colors, sizes } from "../theme/index.js";
import Input from "./form/Input.js";
import IconButton from "./IconButton.js";

export default function SearchInput({
  placeholder,
  sharesRow,
  style,
  ...inputProps
}) {
  const { value, onChangeText } = inputProps;
  // A narrow field would cut a placeholder that names what it searches.
  const shownPlaceholder = useIsNarrow() && sharesRow ? "Search" : placeholder;
  return (
    <Input
      role="searchbox"
      label={`Search: ${placeholder}`}
      placeholder={shownPlaceholder}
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
