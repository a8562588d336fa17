import { Platform, StyleSheet } from "react-native";
import leagueSpartanBold from "../assets/fonts/LeagueSpartan-Bold.ttf";
import poppinsRegular from "../assets/fonts/Poppins-Regular.ttf";
import poppinsSemiBold from "../assets/fonts/Poppins-SemiBold.ttf";
import { colors } from "./colors.js";

export const fontFiles = {
  "LeagueSpartan-Bold": leagueSpartanBold,
  "Poppins-Regular": poppinsRegular,
  "Poppins-SemiBold": poppinsSemiBold,
};

// For scripts that these fonts lack, a browser would fall back to a serif.
const FALLBACK_FAMILIES =
  Platform.OS === "web" ? ", system-ui, sans-serif" : "";

export const fonts = {
  display: `LeagueSpartan-Bold${FALLBACK_FAMILIES}`,
  regular: `Poppins-Regular${FALLBACK_FAMILIES}`,
  strong: `Poppins-SemiBold${FALLBACK_FAMILIES}`,
};

// Above this, a fixed header and footer leave no room for the content.
export const MAX_FONT_SCALE = 2;

// Makes the fallback families bold too, without thickening the bold font files.
const BOLD_FALLBACK = Platform.select({
  web: { fontWeight: "600", fontSynthesis: "none" },
});

function defineTextStyle(
  fontFamily,
  fontSize,
  lineHeight,
  color = colors.text,
) {
  const isBold = fontFamily !== fonts.regular;
  return {
    fontFamily,
    fontSize,
    lineHeight,
    color,
    ...(isBold && BOLD_FALLBACK),
  };
}

export const textStyles = StyleSheet.create({
  hero: defineTextStyle(fonts.display, 34, 40),
  tabTitle: defineTextStyle(fonts.display, 28, 34),
  title: defineTextStyle(fonts.display, 22, 28),
  cardTitle: defineTextStyle(fonts.display, 18, 24),
  button: defineTextStyle(fonts.strong, 16, 24),
  body: defineTextStyle(fonts.regular, 14, 21),
  strong: defineTextStyle(fonts.strong, 14, 21),
  label: defineTextStyle(fonts.strong, 13, 20),
  secondary: defineTextStyle(fonts.regular, 13, 20, colors.textSecondary),
  pill: defineTextStyle(fonts.strong, 12, 18),
  caption: defineTextStyle(fonts.regular, 11, 16, colors.textSecondary),
  captionStrong: defineTextStyle(fonts.strong, 11, 16),
  overline: {
    ...defineTextStyle(fonts.strong, 11, 16, colors.primaryPressed),
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
});
