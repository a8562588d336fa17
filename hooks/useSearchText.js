import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

const DEBOUNCE_MS = 80;

/**
 * Returns `[text, changeText]` for a SearchInput, and debounces `onSearch(text)`,
 * which must keep its identity between renders, as a state setter does.
 */
export function useSearchText(onSearch) {
  const [text, setText] = useState("");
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

  return [text, changeText];
}
