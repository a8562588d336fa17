export { colors, gradients, tones } from "./colors.js";
export { createStyleGetter } from "./createStyleGetter.js";
export { radii, shadows, sizes, spacing } from "./metrics.js";
export { getGapStyle, presets } from "./presets.js";
export { statuses } from "./statuses.js";
export { fontFiles, fonts, MAX_FONT_SCALE, textStyles } from "./typography.js";
