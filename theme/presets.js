import { StyleSheet } from "react-native";
import { colors } from "./colors.js";
import { createStyleGetter } from "./createStyleGetter.js";
import { sizes, spacing } from "./metrics.js";
import { fonts } from "./typography.js";

export const presets = StyleSheet.create({
  // Without minWidth, a browser does not shrink text below its longest word.
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.page,
  },
  wideColumn: { maxWidth: sizes.wideContentWidth },
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  inputText: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.gap,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  // For the input inside an InputBox, which shows the focus instead.
  noOutline: { outlineStyle: "solid", outlineWidth: 0 },
});

export const getGapStyle = createStyleGetter((gap) => ({ gap }));
