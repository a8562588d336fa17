import { z } from "zod";

// EAN-8, UPC-A and EAN-13.
const EAN_PATTERN = /^(\d{8}|\d{12,13})$/;

/** GS1's modulo 10: from the right, the digits weigh 1, 3, 1, 3 and so on. */
function hasValidCheckDigit(ean) {
  const sum = [...ean]
    .reverse()
    .reduce((total, digit, index) => total + digit * (index % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

export const isEan = (text) =>
  EAN_PATTERN.test(text) && hasValidCheckDigit(text);

const LENGTH_MESSAGE = "A barcode has 8, 12 or 13 digits";

/** Accepts the groups in which a barcode is printed. Empty text becomes null. */
export const eanSchema = z
  .string(LENGTH_MESSAGE)
  .transform((text) => text.normalize("NFKC").replace(/[\s-]/g, "") || null)
  .pipe(
    z
      .string()
      .regex(EAN_PATTERN, { error: LENGTH_MESSAGE, abort: true })
      .refine(
        hasValidCheckDigit,
        "The last digit does not fit the others. Check the barcode for a typing error",
      )
      .nullable(),
  )
  .nullable();
