import { textStyles } from "../theme/index.js";
import { TAB_ROUTES } from "./routes/tabs.js";

const MAX_FONT_SCALE = 1.3;
const MIN_LABEL_GAP = 5;
// The advance width of "Customers" in Poppins SemiBold.
const LONGEST_LABEL_EM = 5.62;

/** Follows the user's text size for as long as the longest label fits its tab. */
export function getLabelFontSize({ width, fontScale }) {
  const tabWidth = width / Object.keys(TAB_ROUTES).length;
  // Android rounds a font size up to whole pixels, which the gap absorbs.
  const fittingSize = Math.floor((tabWidth - MIN_LABEL_GAP) / LONGEST_LABEL_EM);
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  return Math.min(textStyles.captionStrong.fontSize * scale, fittingSize);
}
