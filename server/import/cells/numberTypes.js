import { Big } from "@drumside/domain/values/decimal.js";
import { buildAmountParser, defineAmountType } from "./amounts.js";
import { createCellRefusal, memoizeByCell } from "./cellText.js";

// Neither moisture nor roast loss is ever 0.4% or less, or more than 40%.
const MAX_FRACTION = 0.4;
const MAX_DENSITY_G_ML = 2;

export const PERCENT_WORDS = ["%", "pct", "percent"];

const roundMeasurement = (amount) => Big(amount).round(2).toFixed();

/** `convert(amount, unit)` gives the value of a cell whose unit matches. */
function defineNumberType({ unitPattern, isPlausible, convert }) {
  return defineAmountType((column, context) => {
    const parseAmount = buildAmountParser(column, context, isPlausible);
    return memoizeByCell((cell) => {
      const { amount, unit } = parseAmount(cell);
      if (unit && !unitPattern.test(unit)) {
        throw createCellRefusal(column, cell, "has a unit that does not fit");
      }
      return convert(amount, unit);
    });
  });
}

export const COUNT_UNIT = /^(x|×|ea|each|(bag|pc|piece|unit|cup|defect)s?)$/;

export const isWholeNumber = (amount) => Number.isInteger(Number(amount));

export const createCountParser = defineNumberType({
  unitPattern: COUNT_UNIT,
  isPlausible: isWholeNumber,
  convert: (amount) => amount,
});

export const BAG_WORD = /^(bag|sack)s?$/i;

/** A warehouse can hold part of a bag. */
export const createBagCountParser = defineNumberType({
  unitPattern: BAG_WORD,
  convert: (amount) => amount,
});

export const createScoreParser = defineNumberType({
  unitPattern: /^(pt|point)s?$/,
  isPlausible: (amount) => Big(amount).lte(100),
  convert: roundMeasurement,
});

function convertPercentage(amount, unit) {
  const isFraction = !unit && Big(amount).lte(MAX_FRACTION);
  return roundMeasurement(Big(amount).times(isFraction ? 100 : 1));
}

const PERCENTAGE = {
  unitPattern: /^%$/,
  isPlausible: (amount) => Big(amount).lte(100),
};

export const createPercentageParser = defineNumberType({
  ...PERCENTAGE,
  convert: convertPercentage,
});

/** Laboratories write 0 for a value that they did not measure. */
const omitZero = (convert) => (amount, unit) =>
  Big(amount).eq(0) ? undefined : convert(amount, unit);

export const createMoistureParser = defineNumberType({
  ...PERCENTAGE,
  convert: omitZero(convertPercentage),
});

export const createWaterActivityParser = defineNumberType({
  unitPattern: /^aw$/,
  convert: omitZero((amount) => Big(amount).round(4).toFixed()),
});

export const createDensityParser = defineNumberType({
  unitPattern: /^(g\/m?l|kg\/l)$/,
  convert: omitZero((amount) => {
    const isPerMillilitre = Big(amount).lte(MAX_DENSITY_G_ML);
    return roundMeasurement(Big(amount).times(isPerMillilitre ? 1000 : 1));
  }),
  // 1.150 g/mL and 1,150 g/L are the same density.
  isPlausible: (amount) => Big(amount).gte(100) && Big(amount).lte(2000),
});
