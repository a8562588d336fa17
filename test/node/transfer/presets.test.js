import assert from "node:assert/strict";
import { test } from "node:test";
import { createReportRoastery } from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();
const roastery = await createReportRoastery(server);

for (const [vendor, kind, lines, expected] of [
  [
    "Shopify",
    "products",
    [
      "Handle,Title,Option1 Value,Variant SKU,Variant Grams,Variant Price,Image Src,Status",
      "lark,Lark,Ground 250g,LK,280,14.00,a.jpg,active",
      "lark,,1kg,LK,1050,40.00,,",
      "lark,,,,,,b.jpg,",
    ],
    ["Lark - Ground, 250 g at €14.00", "Lark, 1 kg at €40.00"],
  ],
  [
    "WooCommerce",
    "products",
    [
      "Type,SKU,Name,Weight (kg),Sale price,Regular price,Attribute 1 value(s)",
      'variable,LK,Lark,,,,"250g, 1kg"',
      "variation,LK-1,Lark - 1kg,1.1,35,40,1kg",
      "simple,WR,Wren,0.3,,12,250g",
    ],
    ["Lark, 1 kg at €40.00", "Wren, 250 g at €12.00"],
  ],
  [
    "Square",
    "products",
    [
      "Token,Item Name,Variation Name,SKU,Price,Online Sale Price",
      "T1,Lark,12 oz,LK,17.00,15.00",
      "T2,Gift card,Regular,,variable,",
    ],
    ["Lark, 12 oz at €17.00"],
  ],
  [
    "Shopify",
    "customers",
    [
      "Customer ID,First Name,Last Name,Email,Default Address Company",
      "'71,Ada,Example,,",
      "'72,Bo,Sample,,Pier Cafe",
      "'73,,,cy@pier.test,",
    ],
    ["Ada Example", "Pier Cafe", "cy@pier.test · cy@pier.test"],
  ],
  [
    "Xero",
    "customers",
    [
      "*ContactName,EmailAddress,FirstName,POAddressLine1,POCity,SAAddressLine1,SACity",
      "Pier Cafe,,Bo,Box 1,Leeds,2 Quay,Hull",
    ],
    ["Pier Cafe · 2 Quay, Hull"],
  ],
  [
    "QuickBooks",
    "customers",
    [
      "Name,Company name,Street Address,City,Zip,Phone,Email,Open balance",
      "Pier Cafe,Pier Ltd,2 Quay,Hull,HU1,0123,,80",
    ],
    ["Pier Cafe · 0123 · 2 Quay, Hull HU1"],
  ],
  [
    "WooCommerce",
    "orders",
    [
      "Order Number,Order Status,Order Date,First Name (Shipping),SKU,Item Name,Product Variation,Quantity,Item Cost,Order Shipping Amount,Order Total Amount",
      "900,Processing,2025-03-02 10:00,Ada,GUJI,Guji,grind: Moka,2,10,5,35",
      "900,Processing,2025-03-02 10:00,Ada,GUJI,Guji,,1,10,5,35",
      "901,On hold,2025-03-02 10:00,Bo,GUJI,Guji,,2,10,0,20",
      "902,wc-failed,2025-03-02 10:00,Cy,GUJI,Guji,,2,10,0,20",
    ],
    [
      "Ada, 2 Mar 2025: 2 × Guji Natural (Moka); 1 × Guji Natural; 1 × Shipping. €35.00, open, paid",
      "Bo, 2 Mar 2025: 2 × Guji Natural. €20.00, a draft",
      "Cy, 2 Mar 2025: 2 × Guji Natural. €20.00, cancelled",
    ],
  ],
  [
    "WooCommerce",
    "orders",
    [
      "Order Number,Order Status,Order Date,Full Name (Shipping),Order Refund Amount,Order Total Amount,Order Total Tax Amount,SKU,Item Name,Quantity (- Refund),Item Cost,Discount Amount",
      "903,Completed,2025-03-02 10:00,Di,12,48,8,GUJI,Guji,3,10,5",
    ],
    ["Di, 2 Mar 2025: 3 × Guji Natural. €30.00, delivered, paid"],
  ],
  [
    "QuickBooks",
    "orders",
    [
      "Invoice No.,*Customer,*Invoice Date,Memo,*Product/Service,Qty,*Amount",
      "502,Harbour Deli,3/22/2025,,Guji Natural,4,40",
    ],
    ["Harbour Deli, 22 Mar 2025: 4 × Guji Natural. €40.00, delivered"],
  ],
  [
    "Xero",
    "orders",
    [
      "ContactName,InvoiceNumber,InvoiceDate,Total,InventoryItemCode,Description,Quantity,UnitAmount,Discount,LineAmount,TaxAmount,Type,Status",
      "Harbour Deli,INV-8,22/03/2025,43.20,GUJI,Guji,4.0000,10.0000,10,36.00,0,Sales invoice,Awaiting Payment",
      "Harbour Deli,INV-8,22/03/2025,43.20,,Freight,1.0000,6.0000,,6.00,1.20,Sales invoice,Awaiting Payment",
      "Harbour Deli,,23/03/2025,-10,,Overpaid,1.0000,-10.0000,,-10,0,Sales overpayment,Paid",
    ],
    [
      "Harbour Deli, 22 Mar 2025: 4 × Guji Natural; 1 × Freight. €42.00 after €4.00 off, delivered",
    ],
  ],
  [
    "QuickBooks",
    "orders",
    [
      "*INVOICENO,*Customer,*InvoiceDate,*DueDate,Item(Product/Service),ItemQuantity,ItemRate,*ItemAmount",
      "501,Harbour Deli,03/22/2025,04/21/2025,Guji Natural,4,10,40",
      "501,,,,Shipping,,,6",
    ],
    [
      "Harbour Deli, 22 Mar 2025: 4 × Guji Natural; 1 × Shipping. €46.00, delivered",
    ],
  ],
]) {
  test(`${vendor}'s ${kind} under ${lines[0].slice(0, 60)} need no answer`, async () => {
    const report = await roastery.importFile(kind, lines, { isDryRun: true });
    assert.equal(report.status, "ready", JSON.stringify(report.questions));
    assert.deepEqual(
      report.rows.added.map(({ detail }) => detail),
      expected,
    );
  });
}
