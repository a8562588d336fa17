import { z } from "zod";
import {
  MAX_AMOUNT,
  MAX_KG_DECIMALS,
  MAX_NAME_LENGTH,
  MAX_STOCK_KG,
  MAX_UNIT_PRICE,
} from "../limits.js";
import { Big, isDecimal, toKg, toMoney, toUnitPrice } from "./decimal.js";

// PostgreSQL cannot store NUL or an unpaired surrogate.
const isStorableText = (text) =>
  !text.includes("\0") && !/[\ud800-\udfff]/u.test(text);

const isSupportedYear = (text) => text >= "1900" && text < "3000";

const formatLimit = (limit) => limit.toLocaleString("en-US");

export const createIdSchema = (message) => z.guid(message).toLowerCase();

export const idSchema = createIdSchema();

export const versionSchema = z.int32().positive();

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine(isSupportedYear);

export function createDateSchema(label) {
  const message = `${label} must be a real date`;
  return z.iso.date(message).refine(isSupportedYear, message);
}

function createBoundedTextSchema(label, maxLength) {
  return z
    .string({
      error: ({ input }) =>
        input === undefined || input === null
          ? `${label} is required`
          : `${label} must be text`,
    })
    .trim()
    .max(
      maxLength,
      `${label} can have up to ${formatLimit(maxLength)} characters`,
    )
    .refine(isStorableText, `${label} has a character that cannot be saved`);
}

export function createTextSchema(label, maxLength = MAX_NAME_LENGTH) {
  return createBoundedTextSchema(label, maxLength).min(
    1,
    `${label} is required`,
  );
}

/** Empty text becomes null. */
export function createNullableTextSchema(label, maxLength = MAX_NAME_LENGTH) {
  return createBoundedTextSchema(label, maxLength)
    .transform((text) => text || null)
    .nullable();
}

const EMAIL_MESSAGE = "Enter a valid e-mail address";

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

/** Checks the length first, so an oversized list is refused without a scan. */
export function createListSchema(itemSchema, maxLength, message) {
  return z.array(z.unknown()).max(maxLength, message).pipe(z.array(itemSchema));
}

/** Accepts a number or a decimal string, and outputs a decimal string. */
export function createDecimalSchema(label, { min, max, decimalPlaces, unit }) {
  const numberMessage = `${label} must be a number`;
  const unitSuffix = unit === "%" ? unit : ` ${unit ?? ""}`;
  const range = `${formatLimit(min)} and ${formatLimit(max)}${unitSuffix}`;
  return z
    .union([z.string(), z.number()], {
      error: ({ input }) =>
        input === undefined || input === null
          ? `${label} is required`
          : numberMessage,
    })
    .describe(`Between ${range.trim()}, with up to ${decimalPlaces} decimals`)
    .transform((value) => String(value).trim().replace(/^\+/, ""))
    .pipe(z.string().refine(isDecimal, numberMessage))
    .pipe(
      z
        .string()
        .refine(
          (value) => Big(value).gte(min) && Big(value).lte(max),
          `${label} must be between ${range.trim()}`,
        )
        .refine(
          (value) => Big(value).round(decimalPlaces).eq(value),
          decimalPlaces === 0
            ? `${label} must be a whole number`
            : `${label} can have up to ${decimalPlaces} decimals`,
        ),
    )
    .transform((value) => Big(value).toFixed());
}

export function createIntegerSchema(label, { min, max }) {
  return createDecimalSchema(label, { min, max, decimalPlaces: 0 }).transform(
    Number,
  );
}

export function createKgSchema(label, { min = 0, max = MAX_STOCK_KG } = {}) {
  const options = { min, max, decimalPlaces: MAX_KG_DECIMALS, unit: "kg" };
  return createDecimalSchema(label, options).transform(toKg);
}

export function createPriceSchema(label) {
  const options = { min: 0, max: MAX_UNIT_PRICE, decimalPlaces: 4 };
  return createDecimalSchema(label, options).transform(toUnitPrice);
}

export function createMoneySchema(label) {
  const options = { min: 0, max: MAX_AMOUNT, decimalPlaces: 2 };
  return createDecimalSchema(label, options).transform(toMoney);
}
