import assert from "node:assert/strict";
import { test } from "node:test";
import { bagBatch } from "@drumside/domain/bagging/bagCommands.js";
import {
  BAG_LABEL_FORMATS,
  getLabelBox,
} from "@drumside/domain/labels/labelFormats.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import { readPdfPages, renderPdfPage } from "../../support/pdf.js";
import { readBarcodeTexts } from "../../support/readBarcodes.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { EAN } from "./support/baggingScenario.js";

const server = await getSharedServer();
const roastery = await createTestRoastery(server);
const { tokens } = await roastery.createClient();
const coffee = await roastery.addProduct({ unit: "kg", shelfLifeDays: 180 });
const pack = await roastery.addProduct({ coffeeId: coffee.id, ean: EAN });
const batch = await roastery.saveRecord(createOpeningBatch, {
  productId: coffee.id,
  roastedKg: "12",
  roastDate: "2026-03-01",
});
await roastery.runCommand(bagBatch, {
  id: batch.id,
  productId: pack.id,
  qty: 40,
});

const authorization = `Bearer ${tokens.token}`;

const requestLabels = (format, fields) =>
  fetch(`${server.url}/bag-labels`, {
    method: "POST",
    headers: { authorization, "content-type": "application/json" },
    body: JSON.stringify({
      format,
      bags: [{ batchId: batch.id, productId: pack.id, qty: 1, ...fields }],
    }),
  });

async function fetchPdf(format, fields) {
  const response = await requestLabels(format, fields);
  assert.equal(response.status, 200);
  return Buffer.from(await response.arrayBuffer());
}

async function lookUpCode(code) {
  const url = `${server.url}/lookup?${new URLSearchParams({ code })}`;
  return (await fetch(url, { headers: { authorization } })).json();
}

for (const [name, format] of Object.entries(BAG_LABEL_FORMATS)) {
  test(`a ${name} label, read at 203 dpi, opens its batch and its product`, async () => {
    const canvas = await renderPdfPage(await fetchPdf(name));
    const texts = [
      ...(await readBarcodeTexts(canvas, "QRCode")),
      ...(await readBarcodeTexts(canvas, "EAN13")),
    ];
    const matches = await Promise.all(texts.map(lookUpCode));
    assert.deepEqual(
      matches.map(({ type, id }) => [type, id]),
      [
        ["batch", batch.id],
        ["product", pack.id],
      ],
    );
  });

  test(`the longest name and grind stay inside a ${name} label`, async () => {
    const { id } = await roastery.addProduct({
      coffeeId: coffee.id,
      name: "W".repeat(200),
    });
    const pdf = await fetchPdf(name, { productId: id, grind: "W".repeat(64) });
    const [{ textBoxes }] = await readPdfPages(pdf);
    const label = getLabelBox(format, 0);
    const isInside = ({ x, y, width, height }) =>
      x >= label.x &&
      y >= label.y &&
      x + width <= label.x + label.width &&
      y + height <= label.y + label.height;
    assert.ok(textBoxes.length > 0 && textBoxes.every(isInside));
  });
}

test("a label shows the coffee, weight, grind, dates, batch and barcode", async () => {
  const pdf = await fetchPdf("roll62x29", { grind: "Filter" });
  const [{ text }] = await readPdfPages(pdf);
  assert.equal(
    text.replace(/\s+/g, " "),
    `Guji Natural 250 g · Filter Roasted 1 Mar 2026 Best before 28 Aug 2026 B-0001 ${EAN}`,
  );
});

test("a topped-up bag's label and its code name both batches", async () => {
  const other = await roastery.saveRecord(createOpeningBatch, {
    productId: coffee.id,
    roastedKg: "12",
    roastDate: "2026-03-02",
  });
  const pdf = await fetchPdf("roll62x29", {
    topUps: [{ batchId: other.id, kg: "0.15" }],
  });
  const [{ text }] = await readPdfPages(pdf);
  const [code] = await readBarcodeTexts(await renderPdfPage(pdf), "QRCode");
  assert.match(text, /with B-0002[^]*B-0001/);
  assert.match(code, /^rc:bag:B-0001\+B-0002=0\.150:/);
});

test("a weight in ounces is also given in grams", async () => {
  const { id } = await roastery.addProduct({
    coffeeId: coffee.id,
    unit: "bag12oz",
  });
  const [{ text }] = await readPdfPages(
    await fetchPdf("roll57x32", { productId: id }),
  );
  assert.match(text, /12 oz \(340 g\)/);
});

test("40 bags get 40 labels on a roll", async () => {
  const pages = await readPdfPages(await fetchPdf("roll57x32", { qty: 40 }));
  assert.equal(pages.length, 40);
});

test("each label has a code of its own", async () => {
  const canvas = await renderPdfPage(await fetchPdf("a4Small", { qty: 3 }));
  assert.equal(new Set(await readBarcodeTexts(canvas, "QRCode")).size, 3);
});

test("the small sheets start where their templates do", () => {
  const corners = ["a4Small", "letterSmall"]
    .map((name) => getLabelBox(BAG_LABEL_FORMATS[name], 0))
    .map(({ x, y }) => [x, y].map(Math.round));
  assert.deepEqual(corners, [
    [21, 43],
    [14, 36],
  ]);
});

test("a label for a pack of another coffee is refused", async () => {
  const { id } = await roastery.addProduct({ name: "Huila" });
  const response = await requestLabels("a4", { productId: id });
  assert.equal((await response.json()).code, "wrong_coffee");
});
