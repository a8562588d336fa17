import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { DOUBLE_TAP_RADIUS, tapStore } from "../store/tapStore.js";

// A browser would otherwise take the focus from the field that the tap opened.
const keepFocus = (event) => event.preventDefault();

/**
 * Covers the spot of the last tap for a moment, so that a second tap cannot reach
 * whatever the first one put there. Each native window needs one, on top.
 */
export default function DoubleTapGuard() {
  const position = useStore(tapStore, (state) => state.position);
  if (!position) return null;
  return (
    <View
      // An empty view is otherwise left out of the native hierarchy.
      collapsable={false}
      onMouseDown={keepFocus}
      style={[styles.guard, { left: position.x, top: position.y }]}
    />
  );
}

const styles = StyleSheet.create({
  guard: {
    position: "absolute",
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    marginLeft: -DOUBLE_TAP_RADIUS,
    marginTop: -DOUBLE_TAP_RADIUS,
  },
});
