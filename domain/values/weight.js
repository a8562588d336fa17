import { MAX_KG_DECIMALS } from "../limits.js";
import { Big, isPositive, roundKg, toKg } from "./decimal.js";

// An amount is shown with `decimalPlaces`, or with up to `exactDecimalPlaces`
// if that shows it exactly. An ounce is 0.0625 lb.
export const WEIGHT_UNITS = {
  kg: { kgPerUnit: "1", decimalPlaces: 3, exactDecimalPlaces: 3 },
  lb: { kgPerUnit: "0.45359237", decimalPlaces: 2, exactDecimalPlaces: 4 },
};

const MAX_SHOWN_DECIMALS = 4;

/** The stored form of `kg`: whole grams if `unit` is kg, and otherwise exact. */
export const toStoredKg = (kg, unit) =>
  unit === "kg" ? roundKg(kg) : toKg(Big(kg).round(MAX_KG_DECIMALS));

export function convertToKg(amount, unit) {
  return toStoredKg(Big(amount).times(WEIGHT_UNITS[unit].kgPerUnit), unit);
}

/** For display. A small remainder gets more decimals, so that it does not read as 0. */
export function convertFromKg(kg, unit) {
  const { kgPerUnit, decimalPlaces, exactDecimalPlaces } = WEIGHT_UNITS[unit];
  const amount = Big(kg).div(kgPerUnit);
  if (amount.round(exactDecimalPlaces).eq(amount)) return amount.toFixed();
  const rounded = amount.round(decimalPlaces);
  return (rounded.eq(0) ? amount.round(MAX_SHOWN_DECIMALS) : rounded).toFixed();
}

/**
 * Returns `knownKg`, with the sign of `kg`, if both are shown as the same amount,
 * and otherwise `kg`. 60 kg is shown as 132.28 lb, which is 60.001 kg.
 */
export function matchShownWeight(kg, unit, knownKg) {
  const isShownAlike =
    convertFromKg(Big(kg).abs(), unit) === convertFromKg(knownKg, unit);
  return isShownAlike ? toKg(Big(knownKg).times(Big(kg).cmp(0))) : kg;
}

/** Like `convertToKg`, but the amount that `knownKg` is shown as gives `knownKg`. */
export function convertTypedWeight(amount, unit, knownKg = 0) {
  return matchShownWeight(convertToKg(amount, unit), unit, knownKg);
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
