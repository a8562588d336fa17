import { Big, isPositive, roundKg } from "./decimal.js";

export const WEIGHT_UNITS = {
  kg: { kgPerUnit: "1", decimalPlaces: 3 },
  // With 2 decimals, a typed pound value survives rounding to whole grams.
  lb: { kgPerUnit: "0.45359237", decimalPlaces: 2 },
};

export function convertToKg(amount, unit) {
  return roundKg(Big(amount).times(WEIGHT_UNITS[unit].kgPerUnit));
}

export function convertFromKg(kg, unit) {
  const { kgPerUnit, decimalPlaces } = WEIGHT_UNITS[unit];
  return Big(kg).div(kgPerUnit).round(decimalPlaces).toFixed();
}

/**
 * Like `convertToKg`, but the amount that `stockKg` is shown as gives exactly
 * `stockKg`. 60 kg is shown as 132.28 lb, which would convert to 60.001 kg.
 */
export function convertTypedWeight(amount, unit, stockKg = 0) {
  const isWholeStock = Big(amount).abs().eq(convertFromKg(stockKg, unit));
  return isWholeStock
    ? roundKg(Big(stockKg).times(Big(amount).cmp(0)))
    : convertToKg(amount, unit);
}

/** Undoes the rounding to grams of a whole number of `unit`, before multiplying. */
export function restoreExactKg(kg, unit) {
  const { kgPerUnit } = WEIGHT_UNITS[unit];
  const exactKg = Big(kg).div(kgPerUnit).round().times(kgPerUnit);
  return Big(kg).eq(roundKg(exactKg)) ? exactKg : Big(kg);
}

/** A limit in `unit`. `roundingMode` rounds it towards the accepted side. */
export function formatWeightLimit(kg, unit, roundingMode = Big.roundDown) {
  const { kgPerUnit, decimalPlaces } = WEIGHT_UNITS[unit];
  const amount = Big(kg).div(kgPerUnit);
  const rounded = amount.round(
    amount.abs().lt(1) ? decimalPlaces : 0,
    roundingMode,
  );
  return rounded.toNumber().toLocaleString("en-US");
}

/** Restates the range in a message of `createKgSchema`, which knows only kg. */
export function convertRangeMessage(message, unit) {
  return message.replace(
    /between (\S+) and (\S+) kg$/,
    (_, minText, maxText) => {
      const [minKg, maxKg] = [minText, maxText].map((text) =>
        text.replaceAll(",", ""),
      );
      const min = formatWeightLimit(
        minKg,
        unit,
        isPositive(minKg) ? Big.roundUp : Big.roundDown,
      );
      return `between ${min} and ${formatWeightLimit(maxKg, unit)} ${unit}`;
    },
  );
}
