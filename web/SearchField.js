import { useNavigation, useRoute } from "@react-navigation/native";
import debounce from "lodash.debounce";
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
} from "react";
import SearchInput from "../components/SearchInput.js";
import { useSearchText } from "../hooks/useSearchText.js";

// Longer than the gap between keystrokes, since a param renders the navigators.
const SAVE_DELAY_MS = 800;

/** A screen's search, which keeps its text in the address for a reload or a link. */
export default function SearchField({ onSearch, ...inputProps }) {
  const navigation = useNavigation();
  const param = String(useRoute().params?.search ?? "");
  const [text, changeText] = useSearchText(onSearch);
  const savedText = useRef("");

  const saveDebounced = useMemo(
    () =>
      debounce((nextText) => {
        savedText.current = nextText;
        navigation.setParams({ search: nextText || undefined });
      }, SAVE_DELAY_MS),
    [navigation],
  );
  useEffect(() => saveDebounced.cancel, [saveDebounced]);

  // A param that this field saved is skipped, because typing may have gone on.
  const applyLinkedText = useEffectEvent(() => {
    if (param === savedText.current) return;
    saveDebounced.cancel();
    savedText.current = param;
    changeText(param);
  });
  useLayoutEffect(() => applyLinkedText(), [param]);

  function handleChangeText(nextText) {
    changeText(nextText);
    saveDebounced(nextText);
  }

  return (
    <SearchInput
      {...inputProps}
      value={text}
      onChangeText={handleChangeText}
      onBlur={saveDebounced.flush}
    />
  );
}
