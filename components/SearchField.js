import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, MAX_FONT_SCALE, presets, sizes } from "../theme/index.js";
import Icon from "./Icon.js";
import IconButton from "./IconButton.js";

const DEBOUNCE_MS = 80;

/** `onSearch` must keep its identity between renders, as a state setter does. */
export default function SearchField({ placeholder, onSearch, style }) {
  const [text, setText] = useState("");
  const [isFocused, setIsFocused] = useState(false);
  // The leading call answers a single keystroke at once; only bursts are merged.
  const searchDebounced = useMemo(
    () => debounce(onSearch, DEBOUNCE_MS, { leading: true }),
    [onSearch],
  );
  useEffect(() => searchDebounced.cancel, [searchDebounced]);

  function changeText(nextText) {
    setText(nextText);
    searchDebounced(nextText);
  }

  return (
    <View
      style={[
        presets.inputBox,
        styles.box,
        isFocused && presets.inputBoxFocused,
        style,
      ]}
    >
      <Icon name="search" size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={`Search: ${placeholder}`}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[presets.inputText, styles.input]}
      />
      {text !== "" && (
        <IconButton
          isFlat
          icon="close"
          label="Clear search"
          onPress={() => changeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget + 4,
    paddingRight: 2,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  input: { paddingVertical: 10 },
});
