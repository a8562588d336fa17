import { createContext, use, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "../../hooks/useIsWide.js";
import { isSecondTap, recordTap } from "../../store/tapStore.js";
import { colors, presets, radii, sizes, spacing } from "../../theme/index.js";
import Column from "../Column.js";
import IconButton from "../IconButton.js";
import IconTile from "../IconTile.js";
import Row from "../Row.js";
import ScreenTitle from "../screen/ScreenTitle.js";
import SheetScrollView from "./SheetScrollView.js";

/**
 * `{dismissRef, titleId}`: the Modal calls `dismissRef` on Android's back button
 * or Escape, and takes its accessible name from `titleId`.
 */
export const SheetSlotContext = createContext(null);

const SLIDE_IN = {
  animationName: {
    from: { transform: [{ translateY: 48 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 140,
  animationTimingFunction: "ease-out",
};

/**
 * The frame of a bottom sheet, which a wide window centres as a dialog. Set
 * `hasOwnScroll` when the content is a list.
 */
export default function Sheet({
  title,
  icon,
  tone,
  footer,
  hasOwnScroll,
  onDismiss,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { dismissRef, titleId } = use(SheetSlotContext);
  function dismissSheet() {
    onDismiss();
  }
  useImperativeHandle(dismissRef, () => dismissSheet);

  function handleScrimTap(event) {
    if (isSecondTap(event)) return;
    recordTap(event);
    dismissSheet();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the sheet need not clear both.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, isWide && styles.wideFrame]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleScrimTap}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={dismissSheet}
        style={[
          styles.sheet,
          hasOwnScroll && styles.tall,
          isWide && styles.dialog,
          {
            marginTop: insets.top + spacing.page,
            paddingBottom: insets.bottom + spacing.card,
          },
          SLIDE_IN,
        ]}
      >
        <Row gap={spacing.gap} style={presets.column}>
          {icon && <IconTile icon={icon} tone={tone} />}
          <ScreenTitle nativeID={titleId} title={title} />
          <IconButton
            isFlat
            icon="close"
            label="Close"
            onPress={dismissSheet}
          />
        </Row>
        {hasOwnScroll ? (
          children
        ) : (
          <SheetScrollView>{children}</SheetScrollView>
        )}
        {footer && (
          <Column gap={10} style={presets.column}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "flex-end" },
  wideFrame: { justifyContent: "center", paddingLeft: sizes.railWidth },
  sheet: {
    flexShrink: 1,
    alignSelf: "center",
    gap: spacing.gap,
    width: "100%",
    maxWidth: sizes.sheetWidth,
    paddingTop: spacing.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { marginBottom: spacing.page, borderRadius: radii.sheet },
  tall: { height: "80%" },
});
