export { colors, gradients, tones } from "./colors.js";
export { radii, shadows, sizes, spacing } from "./metrics.js";
export { presets } from "./presets.js";
export { statuses } from "./statuses.js";
export { fontFiles, fonts, MAX_FONT_SCALE, textStyles } from "./typography.js";
