import { getUnitLabel } from "@drumside/domain/products/units.js";
import { createFormat } from "@drumside/domain/values/createFormat.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { WEIGHT_UNITS } from "@drumside/domain/values/weight.js";

/** `createFormat` with the further formatters that a field can name. */
export function createPreviewFormat(options) {
  const format = createFormat(options);
  const { weightUnit } = options.roastery;
  return {
    ...format,
    formatPackSize: getUnitLabel,
    formatCoffeeLink: () => "a coffee",
    formatRecipe: (recipe) => formatCount(recipe.length, "lot"),
    formatPercent: (value) => `${format.formatNumber(value)}%`,
    formatDensity: (value) => `${format.formatNumber(value)}\u00a0g/L`,
    formatPricePerKg(price) {
      const amount = Big(price).times(WEIGHT_UNITS[weightUnit].kgPerUnit);
      return `${format.formatMoney(amount)}/${weightUnit}`;
    },
  };
}
