import assert from "node:assert/strict";
import { test } from "node:test";
import { REPORT_NAMES } from "../../../server/reports/reports.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import { createReportRoastery, MARCH } from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();
const roastery = await createReportRoastery(server);
const customer = await roastery.addCustomer({ name: "=Café, 1", code: "C1" });
await roastery.addSale("12.50", "2025-03-15T10:00:00Z", {
  customerId: customer.id,
});
await roastery.recordRoast("12", "10.44", "2025-03-14T10:00:00Z");
const { invoiceOrders } = await setUpInvoicing(roastery);
await invoiceOrders(await roastery.listRecords("orders"), { date: MARCH.to });

const EXPECTED_CSV_LINES = {
  "owed-by-age": [
    "Customer,Customer code,Not yet due,1–30 days late,31–60 days late,61–90 days late,Over 90 days late,Owed,Currency",
    `"'=Café, 1",C1,12.50,0.00,0.00,0.00,0.00,12.50,EUR`,
  ],
  "tax-by-rate": ["Rate,Before tax,Tax,Currency", "No tax,12.50,0.00,EUR"],
  "sales-by-customer": [
    "Customer,Customer code,Orders,Sales,Currency",
    `"'=Café, 1",C1,1,12.50,EUR`,
  ],
  "sales-by-product": [
    "Product,SKU,Quantity,Coffee kg,Sales,Currency",
    "Guji Natural,GUJI,1,1.000,12.50,EUR",
  ],
  "sales-by-customer-and-product": [
    "Customer,Customer code,Product,SKU,Quantity,Coffee kg,Sales,Currency",
    `"'=Café, 1",C1,Guji Natural,GUJI,1,1.000,12.50,EUR`,
  ],
  "margin-by-product": [
    "Product,SKU,Quantity,Coffee kg,Sales,Cost,Margin,Margin %,Sales not in the margin,Sales without a packaging cost,Untraced kg,Kg without a cost,Currency",
    "Guji Natural,GUJI,1,1.000,12.50,8.62,3.88,31.0,0.00,0.00,0.000,0.000,EUR",
  ],
  "margin-by-customer": [
    "Customer,Customer code,Coffee kg,Sales,Cost,Margin,Margin %,Sales not in the margin,Sales without a packaging cost,Untraced kg,Kg without a cost,Currency",
    `"'=Café, 1",C1,1.000,12.50,8.62,3.88,31.0,0.00,0.00,0.000,0.000,EUR`,
  ],
  roasting: [
    "Coffee,SKU,Batches,Green kg,Roasted kg,Loss kg,Loss %",
    "Guji Natural,GUJI,1,12.000,10.440,1.560,13",
  ],
  "green-stock": [
    "Lot,Origin,Opening kg,Received kg,Roasted kg,Other kg,Closing kg,Cost per kg,Opening value,Closing value,Currency",
    "ETH-1,Ethiopia,100.000,0.000,-12.000,0.000,88.000,7.50,750.00,660.00,EUR",
  ],
};

for (const name of REPORT_NAMES) {
  test(`${name} downloads as a CSV file that is safe in a spreadsheet`, async () => {
    const csv = await roastery.fetchReport(`${name}/csv`, MARCH);
    assert.deepEqual(csv.trim().split("\r\n"), EXPECTED_CSV_LINES[name]);
  });

  test(`${name} accepts the longest period`, async () => {
    const { rows } = await roastery.fetchReport(name, {
      from: "1900-01-01",
      to: "2999-12-31",
    });
    assert.equal(rows.length, 1);
  });

  test(`${name} holds nothing of another roastery`, async () => {
    const client = await (await createTestRoastery(server)).createClient();
    const { body } = await client.get(
      `/reports/${name}?${new URLSearchParams(MARCH)}`,
    );
    assert.deepEqual(body.rows, []);
    assert.deepEqual(Object.values(body.totals).filter(Number), []);
  });
}

for (const [path, message] of [
  ["roasting?from=2025-03-02&to=2025-03-01", /Last day cannot be before/],
  ["roasting?from=2025-02-30&to=2025-03-01", /First day must be a real date/],
  ["roasting/csv?from=2025-03-01", /Last day must be a real date/],
  ["profit?from=2025-03-01&to=2025-03-31", /Choose a report/],
]) {
  test(`/reports/${path} is refused with its reason`, async () => {
    const { status, body } = await roastery.client.get(`/reports/${path}`);
    assert.equal(status, 422);
    assert.match(body.message, message);
  });
}
