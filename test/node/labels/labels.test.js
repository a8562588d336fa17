import assert from "node:assert/strict";
import { test } from "node:test";
import { readPdfPages, renderPdfPage } from "../../support/pdf.js";
import { readBarcodeTexts } from "../../support/readBarcodes.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

// In points, from the stationery's published dimensions.
const PAPERS = {
  a4: {
    size: [595, 842],
    firstLabel: { left: 13, top: 17, right: 294, bottom: 178 },
  },
  letter: {
    size: [612, 792],
    firstLabel: { left: 11, top: 36, right: 299, bottom: 180 },
  },
  roll4x6: {
    size: [288, 432],
    firstLabel: { left: 0, top: 0, right: 288, bottom: 432 },
  },
};
const LAST_LETTER_LABEL = { left: 313, top: 612, right: 601, bottom: 756 };

const server = await getSharedServer();
const roastery = await createTestRoastery(server);
const client = await roastery.createClient();
const lot = await roastery.addLot({ code: "ETH-0142", producer: "Shakiso" });

const createRequest = (fields) => ({
  kind: "lots",
  ids: [lot.id],
  format: "roll4x6",
  ...fields,
});

async function fetchPdf(fields, { tokens } = client) {
  const response = await fetch(`${server.url}/labels`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${tokens.token}`,
      "content-type": "application/json",
    },
    body: JSON.stringify(createRequest(fields)),
  });
  assert.equal(response.status, 200);
  return Buffer.from(await response.arrayBuffer());
}

async function fetchCustomerPdf(fields, format = "roll4x6") {
  const { id } = await roastery.addCustomer(fields);
  return fetchPdf({ kind: "customers", ids: [id], format });
}

async function scanPdf(pdf) {
  const canvas = await renderPdfPage(pdf);
  return {
    qrCodes: await readBarcodeTexts(canvas, "QRCode"),
    barcodes: await readBarcodeTexts(canvas, "Code128"),
  };
}

function assertTextInside({ textBoxes }, { left, top, right, bottom }) {
  assert.ok(textBoxes.length > 0);
  const outside = textBoxes.filter(
    ({ x, y, width, height }) =>
      x < left || y < top || x + width > right || y + height > bottom,
  );
  assert.deepEqual(outside, []);
}

for (const [format, { size, firstLabel }] of Object.entries(PAPERS)) {
  test(`a ${format} page has the size of its paper`, async () => {
    const [{ width, height }] = await readPdfPages(await fetchPdf({ format }));
    assert.deepEqual([width, height].map(Math.round), size);
  });

  test(`both codes of a ${format} label scan at 203 dpi`, async () => {
    assert.deepEqual(await scanPdf(await fetchPdf({ format })), {
      qrCodes: ["rc:lot:ETH-0142"],
      barcodes: ["rc:lot:ETH-0142"],
    });
  });

  test(`the longest code, name and address stay inside a ${format} label`, async () => {
    const customer = {
      code: format.padEnd(64, "W"),
      name: "珈".repeat(200),
      address: "Long Street\n".repeat(41),
    };
    const [page] = await readPdfPages(await fetchCustomerPdf(customer, format));
    assertTextInside(page, firstLabel);
  });
}

test("a lot's label shows its code, origin, arrival and producer", async () => {
  const [{ text }] = await readPdfPages(await fetchPdf());
  assert.match(text, /ETH-0142\s+Ethiopia\s+Arrived 2 Nov 2026\s+Shakiso/);
});

test("an order's label shows its number and customer, and scans as the order", async () => {
  const order = await roastery.addDraft();
  const pdf = await fetchPdf({ kind: "orders", ids: [order.id] });
  const [{ text }] = await readPdfPages(pdf);
  assert.match(text, new RegExp(`${order.number}\\s+Harbour Deli`));
  const expected = [`rc:order:${order.code}`];
  assert.deepEqual(await scanPdf(pdf), {
    qrCodes: expected,
    barcodes: expected,
  });
});

for (const name of [
  "Café Ölmühle Łódź",
  "Cà phê Đà Lạt",
  "Кофейня Зерно",
  "珈琲焙煎所",
  "한국커피",
  "ቡና",
  "(A) \\ <b>&</b>",
]) {
  test(`the name ${name} is printed as typed`, async () => {
    const [{ text }] = await readPdfPages(await fetchCustomerPdf({ name }));
    assert.ok(text.includes(name), text);
  });
}

for (const code of ["CAFÉ-1", "珈琲-01", "😀".repeat(32), "LONG".repeat(16)]) {
  test(`the code ${code.slice(0, 8)}, which no Code128 on a label holds, has its QR code`, async () => {
    assert.deepEqual(await scanPdf(await fetchCustomerPdf({ code })), {
      qrCodes: [`rc:cust:${code}`],
      barcodes: [],
    });
  });
}

test("copies follow each other in the requested order, 10 to a sheet", async () => {
  const other = await roastery.addLot({ origin: "Kenya" });
  const pdf = await fetchPdf({
    ids: [other.id, lot.id],
    format: "a4",
    copyCount: 6,
  });
  const origins = (await readPdfPages(pdf)).map(({ text }) =>
    text.match(/Kenya|Ethiopia/g),
  );
  assert.deepEqual(origins, [
    [...Array(6).fill("Kenya"), ...Array(4).fill("Ethiopia")],
    Array(2).fill("Ethiopia"),
  ]);
});

test("startPosition skips the used labels of a sheet", async () => {
  const [page] = await readPdfPages(
    await fetchPdf({ format: "letter", startPosition: 10 }),
  );
  assertTextInside(page, LAST_LETTER_LABEL);
});

for (const [description, fields, expectedMessage] of [
  ["501 records", { ids: Array(501).fill(lot.id) }, /up to 500 labels/],
  [
    "502 copies in all",
    { ids: [lot.id, lot.id], copyCount: 251 },
    /up to 500 labels/,
  ],
  ["no records", { ids: [] }, /at least one/],
  ["an unknown format", { format: "a5" }, /format/],
  [
    "a start past the sheet's end",
    { format: "a4", startPosition: 11 },
    /fewer labels/,
  ],
]) {
  test(`a request with ${description} is refused`, async () => {
    const { status, body } = await client.post(
      "/labels",
      createRequest(fields),
    );
    assert.equal(status, 422);
    assert.match(body.message, expectedMessage);
  });
}

test("another roastery's lot has no label", async () => {
  const otherClient = await (await createTestRoastery(server)).createClient();
  const { status } = await otherClient.post("/labels", createRequest());
  assert.equal(status, 404);
});

for (const [timeZone, expectedFont] of [
  ["Asia/Tokyo", "NotoSansJP"],
  ["Asia/Shanghai", "NotoSansHans"],
]) {
  test(`a roastery in ${timeZone} prints Han characters in ${expectedFont}`, async () => {
    const { addCustomer, createClient } = await createTestRoastery(server, {
      timeZone,
    });
    const { id } = await addCustomer({ name: "直火珈琲" });
    const pdf = await fetchPdf(
      { kind: "customers", ids: [id] },
      await createClient(),
    );
    assert.ok(pdf.includes(expectedFont));
  });
}
