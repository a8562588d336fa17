import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { reversePayment } from "@drumside/domain/invoicing/payments.js";
import Papa from "papaparse";
import { createTestClient } from "../../support/httpClient.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import { readPdfPages } from "../../support/pdf.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startServerForFile();

const MARCH = { from: "2026-03-01", to: "2026-03-31" };
const MARCH_QUERY = new URLSearchParams(MARCH);

async function openRoastery(testServer = server) {
  const roastery = await setUpInvoicing(await createTestRoastery(testServer));
  return { roastery, client: await roastery.createClient() };
}

/** One invoice from January, and one from March with a credit note and payments. */
async function openMarch() {
  const { roastery, client } = await openRoastery();
  const { id: customerId } = await roastery.addCustomer({
    name: "=Deli",
    billing: { region: "Bavaria" },
  });
  const cheap = { taxRatePct: 19, qty: 1, unitPrice: "0.35" };
  const old = await roastery.addInvoice({ customerId, date: "2026-01-05" });
  const invoice = await roastery.addInvoice({
    customerId,
    date: "2026-03-20",
    lines: [
      { taxRatePct: 7, qty: 3, discountAmount: "30" },
      cheap,
      cheap,
      cheap,
    ],
  });
  await roastery.addCreditNote(invoice, {
    date: "2026-03-21",
    lines: [{ lineId: invoice.lines[0].id, qty: 1 }],
  });
  await roastery.addPayment(old, "30", { date: "2026-03-22", method: "check" });
  await roastery.addPayment(old, "5", { date: "2026-04-01" });
  const { id } = await roastery.addPayment(old, "9", { date: "2026-03-23" });
  await roastery.runCommand(reversePayment, { id });
  return { client, customerId };
}

const planExport = async (client, format) =>
  (await client.get(`/accounting-exports?format=${format}&${MARCH_QUERY}`))
    .body;

async function exportRows(client, format, file) {
  const id = randomUUID();
  const taxNames = [{ label: "19%", name: "19% (VAT on Income)" }];
  await client.post("/accounting-exports", {
    id,
    format,
    ...MARCH,
    ...file,
    taxNames,
  });
  const { body } = await client.get(`/accounting-exports/${id}.csv`);
  return Papa.parse(body, { header: true, skipEmptyLines: true }).data;
}

test("of many requests at once, one bills each order and no number is skipped", async () => {
  const { roastery, client } = await openRoastery();
  const orders = [
    await roastery.addShippedOrder(),
    await roastery.addShippedOrder(),
  ];

  await Promise.all(
    [...orders, ...orders].flatMap((order) => [
      client.post("/invoices", { orderIds: [order.id] }),
      roastery.invoiceOrders([order]).catch(() => {}),
    ]),
  );

  const invoices = await roastery.listRecords("invoices");
  assert.deepEqual(invoices.map(({ number }) => number).sort(), [
    "INV-0001",
    "INV-0002",
  ]);
});

test("an unpaid invoice is synced however old it is, and an old paid one is not", async () => {
  const { roastery, client } = await openRoastery();
  const at = "2025-01-05T09:00:00Z";
  const issueOld = async () =>
    roastery.invoiceOrders([await roastery.addShippedOrder({ at })], { at });
  const unpaid = await issueOld();
  await roastery.addPayment(await issueOld(), "100", { at });

  const { body } = await client.get("/sync");

  assert.deepEqual(
    body.records.invoices.map(({ id }) => id),
    [unpaid.id],
  );
});

test("a mailed invoice has its PDF and its XML", async () => {
  const { roastery, client } = await openRoastery();
  const invoiceEmail = "accounts@deli.test";
  const customer = await roastery.addCustomer({
    email: "bar@deli.test",
    invoiceEmail,
  });
  const { id } = await roastery.addInvoice({ customerId: customer.id });

  await client.post(`/invoices/${id}/mail`, {});

  const { attachments } = await server.inbox.takeMessage(invoiceEmail);
  assert.deepEqual(
    attachments.map(({ filename }) => filename),
    ["INV-0001.pdf", "INV-0001.xml"],
  );
});

test("a failed mail shows on the invoice until it is sent again", async (context) => {
  const stoppedMail = await startTestServer({
    DATABASE_URL: server.database.url,
  });
  context.after(() => stoppedMail.close());
  await stoppedMail.inbox.close();
  const { roastery, client } = await openRoastery(stoppedMail);
  const customer = await roastery.addCustomer({ email: "retry@deli.test" });
  const { id } = await roastery.addInvoice({ customerId: customer.id });
  const getError = async () =>
    (await roastery.getRecord("invoices", id)).mail.error;

  await client.post(`/invoices/${id}/mail`, {});
  assert.equal(await getError(), "The mail server could not be reached");

  await createTestClient(server.url, client.tokens.token).post(
    `/invoices/${id}/mail`,
    {},
  );
  assert.equal(await getError(), null);
});

test("a statement brings the balance forward, and leaves out a reversed payment", async () => {
  const { client, customerId } = await openMarch();

  const response = await fetch(
    `${server.url}/customers/${customerId}/statement.pdf?${MARCH_QUERY}`,
    {
      headers: { authorization: `Bearer ${client.tokens.token}` },
    },
  );

  const [{ text }] = await readPdfPages(await response.arrayBuffer());
  assert.deepEqual(text.match(/-?€[\d.]+/g), [
    ...[
      "€100.00",
      "€129.65",
      "€229.65",
      "-€42.80",
      "€186.85",
      "-€30.00",
      "€156.85",
    ],
    ...["€86.85", "€70.00", "€156.85"],
    ...["€70.00", "€86.85"],
  ]);
});

test("what was owed at the end of a period is divided by age", async () => {
  const { client } = await openMarch();

  const { body } = await client.get(`/reports/owed-by-age?${MARCH_QUERY}`);

  assert.deepEqual(body.totals, {
    notDue: "86.85",
    days1To30: "0.00",
    days31To60: "0.00",
    days61To90: "70.00",
    daysOver90: "0.00",
    total: "156.85",
  });
});

test("tax by rate is net of credit notes", async () => {
  const { client } = await openMarch();

  const { body } = await client.get(
    "/reports/tax-by-rate?from=2026-01-01&to=2026-03-31",
  );

  assert.deepEqual(
    body.rows.map(({ label, net, tax }) => [label, net, tax]),
    [
      ["19%", "1.05", "0.20"],
      ["7%", "80.00", "5.60"],
      ["No tax", "100.00", "0.00"],
    ],
  );
});

test("Xero's rows add up to the invoice, tax included", async () => {
  const { client } = await openMarch();
  const { files } = await planExport(client, "xero");

  const rows = await exportRows(client, "xero", files[0]);

  assert.deepEqual(
    rows.map((row) => [
      row["*Quantity"],
      row["*UnitAmount"],
      row["*TaxType"],
      row.TaxAmount,
    ]),
    [
      ["1", "120.00", "7%", "8.40"],
      ["1", "0.35", "19% (VAT on Income)", "0.07"],
      ["1", "0.35", "19% (VAT on Income)", "0.06"],
      ["1", "0.35", "19% (VAT on Income)", "0.07"],
    ],
  );
});

test("Xero's rows have the customer's region", async () => {
  const { client } = await openMarch();
  const { files } = await planExport(client, "xero");

  const [row] = await exportRows(client, "xero", files[0]);

  assert.equal(row.PORegion, "Bavaria");
});

test("a credit note is negative in its file, and a name is no formula", async () => {
  const { client } = await openMarch();
  const { files } = await planExport(client, "quickbooks");

  const [row] = await exportRows(client, "quickbooks", files[1]);

  assert.deepEqual(
    [
      row["*InvoiceNo"],
      row["*Customer"],
      row["*InvoiceDate"],
      row["*ItemAmount"],
    ],
    ["CN-0001", "'=Deli", "21/03/2026", "-40.00"],
  );
});

test("what has been exported is not offered again", async () => {
  const { client } = await openMarch();
  const { files } = await planExport(client, "xero");
  await exportRows(client, "xero", files[0]);

  const plan = await planExport(client, "xero");

  assert.deepEqual([plan.files, plan.exportedCount], [[files[1]], 1]);
});

test("a teammate's export of the same invoices is refused", async () => {
  const { client } = await openMarch();
  const { files } = await planExport(client, "xero");
  await exportRows(client, "xero", files[0]);

  const { body } = await client.post("/accounting-exports", {
    format: "xero",
    ...MARCH,
    ...files[0],
  });

  assert.equal(body.code, "already_exported");
});
