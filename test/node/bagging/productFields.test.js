import assert from "node:assert/strict";
import { test } from "node:test";
import { isEan } from "@drumside/domain/codes/ean.js";
import { RepeatFilter } from "@drumside/domain/codes/RepeatFilter.js";
import { resolveCode } from "@drumside/domain/codes/resolveCode.js";
import fc from "fast-check";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { EAN } from "./support/baggingScenario.js";

test("a barcode is stored without the spaces of its print", async () => {
  const ean = "4 006381 333931";
  assert.equal((await createMemoryRoastery().addProduct({ ean })).ean, EAN);
});

test("a barcode with a wrong check digit is refused", async () => {
  await assert.rejects(
    createMemoryRoastery().addProduct({ ean: "4006381333932" }),
    /The last digit does not fit/,
  );
});

test("any one mistyped digit of an EAN-8, UPC-A or EAN-13 is noticed", () => {
  const property = fc.property(
    fc.constantFrom("96385074", "036000291452", EAN),
    fc.nat(),
    fc.integer({ min: 1, max: 9 }),
    (ean, seed, offset) => {
      const digits = [...ean].map(Number);
      const index = seed % digits.length;
      const mistyped = digits.with(index, (digits[index] + offset) % 10);
      return isEan(ean) && !isEan(mistyped.join(""));
    },
  );
  fc.assert(property, { seed: 1 });
});

test("a UPC-A is refused if another product has it as an EAN-13", async () => {
  const roastery = createMemoryRoastery();
  await roastery.addProduct({ ean: "0036000291452" });
  await assert.rejects(
    roastery.addProduct({ ean: "036000291452" }),
    /already has this barcode/,
  );
});

test("a product is found by its barcode and by its SKU", async () => {
  const { records, addProduct } = createMemoryRoastery();
  const { id } = await addProduct({ ean: EAN, sku: "GUJI-250" });
  const ids = [EAN, "guji-250"].map(
    (text) => resolveCode(records, text).record.id,
  );
  assert.deepEqual(ids, [id, id]);
});

test("a lot's code ranks above the same SKU", async () => {
  const { records, addProduct, addLot } = createMemoryRoastery();
  await addProduct({ sku: "GUJI" });
  await addLot({ code: "GUJI" });
  assert.equal(resolveCode(records, "GUJI").type, "lot");
});

test("the camera counts the next bag of a batch at once", () => {
  const filter = new RepeatFilter();
  filter.markScanned("rc:bag:B-0001:0a1b2c3d:a:", 0);
  assert.equal(filter.checkRepeat("rc:bag:B-0001:0a1b2c3d:b:", 100), false);
});

test("the camera ignores an EAN beside a bag's QR code", () => {
  const filter = new RepeatFilter();
  filter.markScanned("rc:bag:B-0001:0a1b2c3d:a:", 0);
  assert.equal(filter.checkRepeat(EAN, 100), true);
});
