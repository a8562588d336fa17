import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { View } from "react-native";

const APP_NAME = "Drumside";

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
export default function ScreenView({ title, ...viewProps }) {
  const screenRef = useRef(null);
  const lastFocusedRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${APP_NAME}`;
      return () => {
        document.title = APP_NAME;
      };
    }, [title]),
  );

  useFocusEffect(
    useCallback(() => {
      if (isFocusLost()) lastFocusedRef.current?.focus({ preventScroll: true });
      if (isFocusLost()) focusHeading(screenRef.current);
    }, []),
  );

  function rememberFocus({ target }) {
    lastFocusedRef.current = target;
  }

  return <View ref={screenRef} onFocus={rememberFocus} {...viewProps} />;
}
