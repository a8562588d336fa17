import assert from "node:assert/strict";
import { test } from "node:test";
import { formatCsvFile } from "../../../server/csv/formatCsv.js";
import { listQuestionIds, listRefusals } from "../../support/imports.js";
import { createReportRoastery, MARCH } from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

const INVOICE = {
  ContactName: "Harbour Deli",
  InvoiceNumber: "INV-8",
  Reference: "",
  InvoiceDate: "22/03/2025",
  Total: "48",
  InventoryItemCode: "GUJI",
  Description: "Guji",
  Quantity: "4",
  UnitAmount: "10",
  LineAmount: "40",
  TaxAmount: "8",
  Type: "Sales invoice",
  Status: "Paid",
};

const LATER_INVOICE = { InvoiceNumber: "INV-9", InvoiceDate: "23/03/2025" };

const ONE_RETURN = {
  Quantity: "1",
  UnitAmount: "-10",
  LineAmount: "-10",
  TaxAmount: "-2",
};

const UNNAMED_CREDIT = {
  ...ONE_RETURN,
  InvoiceNumber: "CN-1",
  InvoiceDate: "25/03/2025",
  Total: "-12",
  Type: "Sales credit note",
};

const CREDIT = { ...UNNAMED_CREDIT, Reference: "Torn bag, INV-8" };

/** Imports Xero exports in turn. Each row differs from INVOICE in the given cells. */
async function importExports(files, answers) {
  const roastery = await createReportRoastery(server);
  let report;
  for (const rows of files) {
    const cells = rows.map((row) => Object.values({ ...INVOICE, ...row }));
    const file = formatCsvFile([Object.keys(INVOICE), ...cells]);
    report = await roastery.importFile("orders", file, { answers });
  }
  return { roastery, report };
}

async function listNetTotals(roastery) {
  const orders = await roastery.listRecords("orders");
  return orders.map(({ number, netTotal }) => `${number} ${netTotal}`).sort();
}

for (const [title, files, expected, answers] of [
  [
    "a credit note comes off the invoice that it names, without its tax",
    [[CREDIT, INVOICE, LATER_INVOICE]],
    ["INV-8 30.00", "INV-9 40.00"],
  ],
  [
    "a credit note reaches the invoice of an earlier file",
    [[INVOICE], [CREDIT]],
    ["INV-8 30.00"],
  ],
  [
    "two credit notes for one invoice add up",
    [[INVOICE], [CREDIT, { ...CREDIT, InvoiceNumber: "CN-2" }]],
    ["INV-8 20.00"],
  ],
  [
    "a credit note with positive amounts is no sale",
    [
      [
        INVOICE,
        { InvoiceNumber: "CN-1", Reference: "INV-8", Type: CREDIT.Type },
      ],
    ],
    ["INV-8 0.00"],
  ],
  [
    "a credit note whose prices include tax counts without it",
    [[INVOICE, { ...CREDIT, UnitAmount: "-12", LineAmount: "-12" }]],
    ["INV-8 30.00"],
  ],
  [
    "a credit note may have the signs of accounting",
    [[INVOICE, { ...CREDIT, UnitAmount: "(€10.00)", LineAmount: "-€10.00" }]],
    ["INV-8 30.00"],
  ],
  [
    "a credit note may have its sign on the amount alone",
    [[INVOICE, { ...CREDIT, UnitAmount: "10" }]],
    ["INV-8 30.00"],
  ],
  [
    "refunds of two days under their order's number both count",
    [
      [INVOICE, { ...UNNAMED_CREDIT, InvoiceNumber: "INV-8" }],
      [
        {
          ...UNNAMED_CREDIT,
          InvoiceNumber: "INV-8",
          InvoiceDate: "26/03/2025",
        },
      ],
    ],
    ["INV-8 20.00"],
  ],
  [
    "a voided credit note takes nothing off",
    [[INVOICE, { ...CREDIT, Status: "Voided" }]],
    ["INV-8 40.00"],
  ],
  [
    "a credit note comes off the order that the user names",
    [[INVOICE, LATER_INVOICE, UNNAMED_CREDIT]],
    ["INV-8 30.00", "INV-9 40.00"],
    { "credit:CN-1": "INV-8" },
  ],
  [
    "what the latest order cannot take comes off the one before it",
    [
      [
        INVOICE,
        LATER_INVOICE,
        { ...UNNAMED_CREDIT, Quantity: "5", LineAmount: "-50", Total: "-52" },
      ],
    ],
    ["INV-8 30.00", "INV-9 0.00"],
    { "credit.all": "latest" },
  ],
  [
    "a negative line lowers its invoice's tax",
    [[{ Total: "36" }, { ...ONE_RETURN, Total: "36" }]],
    ["INV-8 30.00"],
  ],
]) {
  test(title, async () => {
    const { roastery } = await importExports(files, answers);
    assert.deepEqual(await listNetTotals(roastery), expected);
  });
}

test("sales count a credit note", async () => {
  const { roastery } = await importExports([[INVOICE, CREDIT]]);
  assert.deepEqual(
    await roastery.fetchRows("sales-by-customer", MARCH, ["total"]),
    [["30.00"]],
  );
});

test("a credit note comes off the product that it names", async () => {
  const freight = {
    InventoryItemCode: "",
    Description: "Freight",
    Total: "96",
  };
  const { roastery } = await importExports([
    [{ Total: "96" }, freight, CREDIT],
  ]);
  const [{ lines }] = await roastery.listRecords("orders");
  assert.deepEqual(
    lines.map(({ discountAmount }) => discountAmount),
    ["10.00", "0.00"],
  );
});

test("a credit note that names no invoice is asked about", async () => {
  const { report } = await importExports([[INVOICE, UNNAMED_CREDIT]]);
  assert.deepEqual(listQuestionIds(report), ["credit:CN-1"]);
});

test("a file with a credit note changes nothing the second time", async () => {
  const { report } = await importExports(Array(2).fill([INVOICE, CREDIT]));
  assert.equal(report.counts.unchanged, 2);
});

test("a credit note for more than its invoice is refused", async () => {
  const credit = { ...CREDIT, Quantity: "5", LineAmount: "-50", Total: "-52" };
  const { report } = await importExports([[INVOICE, credit]]);
  assert.match(listRefusals(report)[0], /€50.00 left to credit/);
});

test("a credit note that was voided after its import is refused", async () => {
  const voided = { ...CREDIT, Status: "Voided" };
  const { report } = await importExports([[INVOICE, CREDIT], [voided]]);
  assert.match(listRefusals(report)[0], /Undo that import/);
});

test("an undo takes a credit note back", async () => {
  const { roastery, report } = await importExports([[INVOICE], [CREDIT]]);
  await roastery.undoImport(report);
  assert.deepEqual(await listNetTotals(roastery), ["INV-8 40.00"]);
});

for (const [before, after, expected] of [
  ["Draft", "Paid", "confirmed"],
  ["Awaiting Payment", "Voided", "cancelled"],
]) {
  test(`an invoice that goes from ${before} to ${after} is ${expected}`, async () => {
    const { roastery } = await importExports([
      [{ Status: before }],
      [{ Status: after }],
    ]);
    const [{ status }] = await roastery.listRecords("orders");
    assert.equal(status, expected);
  });
}

for (const [title, lines] of [
  [
    "a QuickBooks credit memo",
    [
      "InvoiceNo,Customer,InvoiceDate,Memo,Item(Product/Service),ItemQuantity,ItemRate,ItemAmount",
      "501,Harbour Deli,03/22/2025,,Guji Natural,4,10,40",
      "502,Harbour Deli,03/23/2025,,Guji Natural,-1,10,-10",
    ],
  ],
  [
    "a sheet's row with a negative amount",
    [
      "Order,Date,Customer,SKU,Qty,Total",
      "501,2025-03-22,DELI,GUJI,4,40",
      "502,2025-03-23,DELI,GUJI,-1,-10",
    ],
  ],
  [
    "a sheet's row whose type is a credit memo",
    [
      "Order,Type,Date,Customer,SKU,Qty,Price",
      "501,Invoice,2025-03-22,DELI,GUJI,4,10",
      "502,Credit Memo,2025-03-23,DELI,GUJI,1,10",
    ],
  ],
  [
    "a return within an order",
    [
      "Order,Date,Customer,SKU,Qty,Price",
      "501,2025-03-22,DELI,GUJI,4,10",
      "501,2025-03-22,DELI,GUJI,-1,10",
    ],
  ],
]) {
  test(`${title} lowers the order`, async () => {
    const roastery = await createReportRoastery(server);
    await roastery.importFile("orders", lines, {
      answers: { "credit:502": "501" },
    });
    assert.deepEqual(await listNetTotals(roastery), ["501 30.00"]);
  });
}
