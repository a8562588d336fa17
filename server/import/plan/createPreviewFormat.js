import { getUnitLabel } from "@drumside/domain/products/units.js";
import { createFormat } from "@drumside/domain/values/createFormat.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";

/** `createFormat` with the further formatters that a field can name. */
export function createPreviewFormat(options) {
  const format = createFormat(options);
  return {
    ...format,
    formatPackSize: getUnitLabel,
    formatCoffeeLink: () => "a coffee",
    formatRecipe: (recipe) => formatCount(recipe.length, "lot"),
    formatBlendRecipe: (blendOf) => formatCount(blendOf.length, "coffee"),
    formatPercent: (value) => `${format.formatNumber(value)}%`,
    formatDensity: (value) => `${format.formatNumber(value)}\u00a0g/L`,
  };
}
