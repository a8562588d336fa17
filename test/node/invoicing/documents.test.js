import assert from "node:assert/strict";
import { test } from "node:test";
import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { formatPoNumber } from "@drumside/domain/orders/orderIdentity.js";
import { createDocumentFile } from "../../../server/invoicing/documentFiles.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { readPdfPages } from "../../support/pdf.js";

const openRoastery = (settings) =>
  setUpInvoicing(createMemoryRoastery(settings));

const createFile = async (document, extension, kind = "invoices") =>
  (await createDocumentFile(kind, document, extension)).content;

async function readText(document) {
  const pages = await readPdfPages(await createFile(document, "pdf"));
  return pages.map(({ text }) => text).join("\n");
}

const listElementTexts = (xml, name) =>
  Array.from(
    String(xml).matchAll(`<${name}[^>]*>([^<]*)<`),
    ([, text]) => text,
  );

test("a PDF has the PO number, the tax of each rate and the total", async () => {
  const roastery = await openRoastery();
  const lines = [{ taxRatePct: 7 }, { taxRatePct: 19 }];

  const text = await readText(
    await roastery.addInvoice({ lines, poNumber: "PO-88" }),
  );

  assert.match(
    text,
    /PO-88[^]*7% on €100.00\s+€7.00[^]*19% on €100.00\s+€19.00\s+Total\s+€226.00/,
  );
});

test("a PO number is prefixed once", () => {
  assert.deepEqual(["4471", "PO-88", "PORT-2"].map(formatPoNumber), [
    "PO 4471",
    "PO-88",
    "PO PORT-2",
  ]);
});

test("a PDF without rates shows no tax", async () => {
  const text = await readText(await (await openRoastery()).addInvoice());

  assert.doesNotMatch(text, /tax(?! number)/i);
});

test("a PDF's dates are in the order of the seller's country", async () => {
  const invoice = await (await openRoastery()).addInvoice();
  const readDueText = (countryCode) =>
    readText({
      ...invoice,
      dueDate: "2026-03-01",
      seller: { ...invoice.seller, countryCode },
    });

  assert.match(await readDueText("US"), /pay by Mar 1, 2026/);
  assert.match(await readDueText("DE"), /pay by 1 Mar 2026/);
});

test("yen print without decimals", async () => {
  const roastery = await openRoastery({ currency: "JPY" });
  const lines = [{ taxRatePct: 8, qty: 3, unitPrice: "1235" }];

  assert.match(
    await readText(await roastery.addInvoice({ lines })),
    /¥296\s+Total\s+¥4,001\s/,
  );
});

test("200 lines run over pages, and a long word stays on its page", async () => {
  const roastery = await openRoastery();
  const long = await roastery.addProduct({ name: "W".repeat(200) });
  const { id: productId } = await roastery.addProduct();
  const lines = [{ productId: long.id }, ...Array(199).fill({ productId })];

  const pages = await readPdfPages(
    await createFile(await roastery.addInvoice({ lines }), "pdf"),
  );

  assert.equal(
    pages.flatMap(({ text }) => text.match(/Guji/g) ?? []).length,
    199,
  );
  for (const { textBoxes, width, height } of pages) {
    assert.ok(
      textBoxes.every((box) => box.x + box.width < width && box.y < height),
    );
  }
});

test("a PDF is the same file after a payment and an edit", async () => {
  const roastery = await openRoastery();
  const invoice = await roastery.addInvoice();
  const expectedBytes = await createFile(invoice, "pdf");
  await roastery.addPayment(invoice, "10");
  await roastery.runCommand(updateCustomer, {
    id: invoice.customerId,
    name: "New",
  });

  const bytes = await createFile(
    roastery.records.get("invoices", invoice.id),
    "pdf",
  );

  assert.ok(bytes.equals(expectedBytes));
});

test("a name stays text in the XML", async () => {
  const roastery = await openRoastery();
  const name = "A &amp; B &c; <i>";
  const { id: customerId } = await roastery.addCustomer({ name });

  const xml = await createFile(
    await roastery.addInvoice({ customerId }),
    "xml",
  );

  assert.equal(
    listElementTexts(xml, "cbc:RegistrationName")[1],
    "A &amp;amp; B &amp;c; &lt;i&gt;",
  );
});

test("a credit note's XML names its invoice and has positive amounts", async () => {
  const roastery = await openRoastery();
  const invoice = await roastery.addInvoice({ lines: [{ taxRatePct: 7 }] });

  const xml = await createFile(
    await roastery.addCreditNote(invoice),
    "xml",
    "creditNotes",
  );

  assert.deepEqual(listElementTexts(xml, "cbc:ID").slice(0, 2), [
    "CN-0001",
    "INV-0001",
  ]);
  assert.deepEqual(listElementTexts(xml, "cbc:PayableAmount"), ["107.00"]);
});

/** An invoice of a US roastery to a customer in Texas, whose country is not stated. */
async function addTexanInvoice() {
  const roastery = await setUpInvoicing(createMemoryRoastery(), {
    billing: { legalName: "Prairie Fire LLC", countryCode: "US" },
  });
  const { id: customerId } = await roastery.addCustomer({
    billing: { city: "Austin", region: "TX", postcode: "78701" },
  });
  return roastery.addInvoice({ customerId });
}

test("a PDF has a US address's state before its postcode", async () => {
  assert.match(await readText(await addTexanInvoice()), /Austin, TX 78701/);
});

test("the XML has an address's state", async () => {
  const xml = await createFile(await addTexanInvoice(), "xml");
  assert.deepEqual(listElementTexts(xml, "cbc:CountrySubentity"), ["TX"]);
});
