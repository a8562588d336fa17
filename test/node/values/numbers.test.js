import assert from "node:assert/strict";
import { test } from "node:test";
import {
  Big,
  sumDecimals,
  roundKg,
  toKg,
  toMoney,
  toUnitPrice,
} from "@drumside/domain/values/decimal.js";
import {
  isAmbiguousNumber,
  parseTypedNumber,
} from "@drumside/domain/values/typedNumber.js";
import {
  convertFromKg,
  convertToKg,
  convertTypedWeight,
} from "@drumside/domain/values/weight.js";
import fc from "fast-check";

fc.configureGlobal({ seed: 1, numRuns: 300 });

const separatorArbitrary = fc.constantFrom(".", ",");

const createDecimalArbitrary = (decimalPlaces) =>
  fc.integer().map((units) =>
    Big(units)
      .div(10 ** decimalPlaces)
      .toFixed(),
  );

for (const [text, expected] of [
  ["93,5", "93.5"],
  ["93.5", "93.5"],
  [",5", "0.5"],
  ["5.", "5"],
  ["0,250", "0.25"],
  ["1.250,5", "1250.5"],
  ["1,250.5", "1250.5"],
  ["1 250", "1250"],
  [" −5 ", "-5"],
  ["９３．５", "93.5"],
  ["٩٣٫٥", "93.5"],
  ["", null],
  ["-", null],
  ["1.2.3", null],
  ["1e3", null],
  ["5 kg", null],
  ["5²", null],
]) {
  test(`"${text}" is read as ${expected} in every region`, () => {
    assert.equal(parseTypedNumber(text, "."), expected);
    assert.equal(parseTypedNumber(text, ","), expected);
  });
}

test("1,250 follows the device's region", () => {
  assert.equal(parseTypedNumber("1,250", "."), "1250");
  assert.equal(parseTypedNumber("1,250", ","), "1.25");
});

test("text is ambiguous exactly when the region changes its value", () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[0-9]{0,4}[., ]?[0-9]{0,4}[.,]?$/),
      (text) => {
        assert.equal(
          isAmbiguousNumber(text),
          parseTypedNumber(text, ".") !== parseTypedNumber(text, ","),
        );
      },
    ),
    { examples: [["1,250"]] },
  );
});

test("a number reads back as each region prints it", () => {
  const regions = Object.entries({
    "en-US": ".",
    "de-DE": ",",
    "fr-FR": ",",
    "de-CH": ".",
    "sv-SE": ",",
    "ar-EG": "٫",
    "fa-IR": "٫",
  });
  for (const [languageTag, separator] of regions) {
    const { format } = new Intl.NumberFormat(languageTag);
    fc.assert(
      fc.property(createDecimalArbitrary(3), (value) => {
        assert.equal(parseTypedNumber(format(value), separator), value);
      }),
    );
  }
});

test("any text is read as a plain decimal or as null", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."019.,-+ 'e") });
  fc.assert(
    fc.property(textArbitrary, separatorArbitrary, (text, separator) => {
      assert.match(
        String(parseTypedNumber(text, separator)),
        /^(null|-?\d+(\.\d+)?)$/,
      );
    }),
  );
});

test("0.3 kg less 0.1 less 0.2 is exactly 0", () => {
  assert.equal(toKg(sumDecimals([0.3, -0.1, -0.2])), "0.000");
});

test("5 × 3.885 rounds half up to 19.43", () => {
  assert.equal(toMoney(Big("3.885").times(5)), "19.43");
});

test("a weight that rounds to 0 has no minus sign", () => {
  assert.equal(roundKg("-0.0004"), "0.000");
});

test("a unit price keeps 2 to 4 decimals", () => {
  assert.deepEqual(["100", "12.5", "3.885", "0.1234"].map(toUnitPrice), [
    "100.00",
    "12.50",
    "3.885",
    "0.1234",
  ]);
});

test("a sum of weights equals the sum of their grams", () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), (grams) => {
      const totalKg = sumDecimals(grams.map((value) => Big(value).div(1000)));
      const expectedGrams = grams.reduce((sum, value) => sum + value, 0);
      assert.equal(totalKg.times(1000).toFixed(), String(expectedGrams));
    }),
  );
});

test("a pound is 0.45359237 kg", () => {
  assert.equal(convertToKg("1", "lb"), "0.45359237");
  assert.equal(convertToKg("100000", "lb"), "45359.237");
});

test("the pounds shown for a stock convert to exactly that stock", () => {
  assert.equal(convertTypedWeight("132.28", "lb", "60.000"), "60.000");
  assert.equal(convertTypedWeight("-1", "lb", "0.453"), "-0.453");
});

test("any other weight in pounds converts regardless of the stock", () => {
  assert.equal(convertTypedWeight("132.29", "lb", "60.000"), "60.0057346273");
  assert.equal(convertTypedWeight("0", "lb", "0.002"), "0.000");
});

test("a weight typed in kg is stored in whole grams", () => {
  assert.equal(convertToKg("1.2345", "kg"), "1.235");
});

test("a small remainder is not shown as 0 lb", () => {
  assert.equal(convertFromKg("0.002", "lb"), "0.0044");
});

for (const [unit, decimalPlaces] of [
  ["kg", 3],
  ["lb", 4],
]) {
  test(`a weight typed in ${unit} reads back unchanged`, () => {
    fc.assert(
      fc.property(createDecimalArbitrary(decimalPlaces), (amount) => {
        assert.equal(convertFromKg(convertToKg(amount, unit), unit), amount);
      }),
      { examples: [["1"]] },
    );
  });
}
