import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { View } from "react-native";

// The navigators hide a covered screen, and leave the focus in it.
function isFocusLost() {
  const { activeElement, body } = document;
  return (
    activeElement === body || activeElement.matches("[aria-hidden=true] *")
  );
}

function focusHeading(screenElement) {
  const heading = screenElement.querySelector("[role=heading]");
  heading.tabIndex = -1;
  heading.focus();
}

/**
 * The root of a screen, which names the browser's tab. It takes the keyboard
 * focus at its heading when it opens, and where that last was after Back.
 */
export default function ScreenView({ title, style, children }) {
  const isFocused = useIsFocused();
  const screenRef = useRef(null);
  const lastFocusedRef = useRef(null);

  useEffect(() => {
    if (!isFocused) return;
    if (isFocusLost()) lastFocusedRef.current?.focus({ preventScroll: true });
    if (isFocusLost()) focusHeading(screenRef.current);
  }, [isFocused]);

  function rememberFocus({ target }) {
    lastFocusedRef.current = target;
  }

  const documentTitle = `${title} · Drumside`;
  return (
    <View ref={screenRef} onFocus={rememberFocus} style={style}>
      {isFocused && <title>{documentTitle}</title>}
      {children}
    </View>
  );
}
