import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { selectToasts, toastStore } from "../../store/toastStore.js";
import { radii, sizes, spacing } from "../../theme/index.js";
import Toast from "./Toast.js";

/** The open toasts, newest last. Older ones scroll, and leave the list in view. */
export default function ToastStack() {
  const toasts = useStore(toastStore, useShallow(selectToasts));
  const scrollRef = useRef(null);
  if (toasts.length === 0) return null;

  const latestUndo = toasts.findLast(({ action }) => action?.kind === "undo");
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({ animated: false })
      }
      style={[styles.stack, toasts.length > 1 && styles.limited]}
      contentContainerStyle={styles.content}
    >
      {toasts.map((toast) => (
        <Toast
          key={toast.id}
          toast={toast}
          hasUndoShortcut={toast === latestUndo}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { borderRadius: radii.input },
  // Half a toast shows that there are more.
  limited: { maxHeight: 3.5 * sizes.control + 3 * spacing.tiny },
  content: { gap: spacing.tiny },
});
