import { Big } from "@drumside/domain/values/decimal.js";
import _ from "lodash";
import { throwRefusal } from "../refusals.js";
import { getCellText, normalizeKeyword } from "./cellText.js";
import { isDate } from "./notations.js";
import { parseEvent } from "./textParsers.js";
import {
  findWeightUnit,
  isCurrency,
  listCurrencySpellings,
  PERCENT_WORD,
} from "./units.js";

const TIME_UNITS = { days: /^(d|days?)$/, weeks: /^(w|wks?|weeks?)$/ };

export function parseNumber(cell, column) {
  const { amount, unit } = column.readAmount(cell);
  if (!unit || column.unitPattern.test(unit)) return amount;
  return column.refuseCell(cell, "has a unit that does not fit");
}

/** A number up to `scaling.upTo` is in a larger unit, as 0.12 for 12% or 0.68 for 680 g/L. */
export function parseMeasure(cell, column) {
  const { scaling, omitsZero, decimalPlaces = 2 } = column;
  const number = Big(parseNumber(cell, column));
  // Laboratories write 0 for a value that they did not measure.
  if (omitsZero && number.eq(0)) return undefined;
  const isScaled =
    number <= scaling?.upTo && column.readAmount(cell).unit !== "%";
  const value = isScaled ? number.times(scaling.factor) : number;
  return value.round(decimalPlaces).toFixed();
}

export function parseDays(cell, column) {
  const { amount, unit: cellUnit } = column.readAmount(cell);
  const unit = cellUnit
    ? _.findKey(TIME_UNITS, (pattern) => pattern.test(cellUnit))
    : (_.findKey(TIME_UNITS, (pattern) => column.hasWord(pattern)) ??
      column.ask("timeUnit", cell));
  if (!unit) column.refuseCell(cell, "is not in days or weeks");
  const days = Big(amount).times(unit === "weeks" ? 7 : 1);
  return days.round(0, Big.roundUp).toFixed();
}

/** Also sets `values.qtyMeasure`, if the cell or its header makes it a weight. */
export function parseQuantity(cell, column, values) {
  const { amount, unit } = column.readAmount(cell);
  const measure = unit ? findWeightUnit(unit) : column.headerUnit;
  if (measure) values.qtyMeasure = measure;
  return measure ? amount : parseNumber(cell, column);
}

// 0 and 1 also mean no and yes.
const isQuantity = (cell) =>
  /^0*([2-9]|[1-9]\d+)([.,]0+)?$/.test(getCellText(cell)) && !isDate(cell);

/** An event, unless the column holds each line's shipped quantity. */
export function parseShipped(cell, column, { qty }) {
  if (_.isEmpty(column.mapDistinct(isQuantity))) {
    return parseEvent(cell, column);
  }
  const shippedQty = parseNumber(cell, column);
  if (shippedQty === "0" || shippedQty === qty) return shippedQty !== "0";
  const problem = `is not the whole quantity. Give the order a Status, and leave “${column.header}” out`;
  return column.refuseCell(cell, problem);
}

/** Returns `{amount, measure}`, as 4.5 and "lb" for "$4.50/lb". Refuses another currency. */
export function readPrice(cell, column) {
  const { currency } = column.roastery;
  const signs = listCurrencySpellings(currency);
  const isOwn = (word) => signs.some((sign) => sign.endsWith(word));
  if (!column.words.filter(isCurrency).every(isOwn)) {
    throwRefusal(`The column “${column.header}” is not in ${currency}`);
  }
  const { amount, unit } = column.readAmount(cell);
  const [, numerator, denominator] = unit.match(/^(.*)(?:\/|per)(.+)$/) ?? [];
  const measure = denominator && findWeightUnit(denominator);
  const sign = measure ? numerator : unit;
  if (!sign || signs.includes(sign)) return { amount, measure };
  return column.refuseCell(cell, `is not an amount in ${currency}`);
}

export const parseMoney = (cell, column) => readPrice(cell, column).amount;

/** Also sets `values.priceMeasure`, if the cell or its header says per which weight. */
export function parsePrice(cell, column, values) {
  const { amount, measure = column.headerUnit } = readPrice(cell, column);
  if (measure) values.priceMeasure = measure;
  return amount;
}

/** A column that only confirms the currency of its row's prices. */
export function checkCurrency(cell, column) {
  const { currency } = column.roastery;
  const keyword = normalizeKeyword(getCellText(cell));
  if (listCurrencySpellings(currency).includes(keyword)) return;
  column.refuseCell(cell, `is not ${currency}`);
}

/** A tax without a sign is an amount, and such a discount is asked about. */
function hasPercentages(cell, column) {
  if (column.hasWord(PERCENT_WORD) || column.hasWord(/^rate$/)) return true;
  if (column.hasWord(/^amount$/) || column.words.some(isCurrency)) return false;
  if (column.field === "tax") return false;
  return column.ask("discount.basis", cell) === "percent";
}

/** Gives a discount or a tax as `{percent}` or `{amount}`. Only a tax keeps its sign, as on a credit. */
export function parseShare(cell, column) {
  const { amount, unit } = column.readAmount(cell);
  const number = Big(amount).abs();
  if (number.eq(0)) return undefined;
  if (unit ? unit !== "%" : !hasPercentages(cell, column)) {
    const money = parseMoney(cell, column);
    return { amount: column.field === "tax" ? money : number.toFixed() };
  }
  // A spreadsheet stores 10% as 0.1.
  const scaled = number.times(100);
  const scale =
    !unit && number.lte(1) && column.ask("scale", cell, { number, scaled });
  return { percent: (scale === "fraction" ? scaled : number).toFixed() };
}

/** The money that a parsed discount or tax stands for, as a Big. */
export const calculateShare = (share, base) =>
  share?.percent
    ? Big(base).times(share.percent).div(100)
    : Big(share?.amount ?? 0);
