// An invoice's due date is that of its payment, so it is no order's due date.
const INVOICE_ANSWERS = {
  "fulfillment.default": "delivered",
  "discount.basis": "percent",
  "discount.scale": "percent",
  "tax.basis": "included",
  "total:differs": "total",
  "amounts.repeated": "once",
};

const formatXeroAddress = (prefix) =>
  "{@AddressLine1}\n{@AddressLine2}\n{@AddressLine3}\n{@AddressLine4}\n{@City} {@Region} {@PostalCode}\n{@Country}".replaceAll(
    "@",
    prefix,
  );

const XERO_INVOICES = {
  name: "Xero",
  kind: "orders",
  signatures: [["ContactName", "InvoiceNumber", "UnitAmount"]],
  droppedRows: [
    [
      "Type",
      /credit|payment|bill/i,
      "A credit note, payment or bill is left out",
    ],
    ["UnitAmount", /^$/, "A line with only a description is left out"],
  ],
  columns: {
    number: "{InvoiceNumber}",
    date: "{InvoiceDate}",
    customerId: "{ContactName}",
    productId: "{InventoryItemCode}",
    productName: "{Description}",
    qty: "{Quantity}",
    unitPrice: "{UnitAmount}",
    discount: "{Discount}",
    lineTotal: "{LineAmount}",
    tax: "{TaxTotal}",
    total: "{Total}",
    currency: "{Currency}",
    status: "{Status}",
    paymentStatus: "{Status}",
  },
  answers: {
    ...INVOICE_ANSWERS,
    "status:awaiting approval": "draft",
    "status:deleted": "cancelled",
    "paymentStatus.all": "unpaid",
  },
};

export const ACCOUNTING_PRESETS = [
  // Each line's own tax is exact where the rates differ.
  {
    ...XERO_INVOICES,
    signatures: [[...XERO_INVOICES.signatures[0], "TaxAmount"]],
    columns: { ...XERO_INVOICES.columns, tax: "{TaxAmount}" },
    answers: { ...XERO_INVOICES.answers, "tax.repeated": "each" },
  },
  XERO_INVOICES,
  {
    name: "QuickBooks",
    kind: "orders",
    signatures: [["InvoiceNo", "Customer", "ItemAmount"]],
    columns: {
      number: "{InvoiceNo}",
      date: "{InvoiceDate}",
      customerId: "{Customer}",
      productName: ["{Item(Product/Service)}", "{ItemDescription}"],
      qty: ["{ItemQuantity}", "1"],
      unitPrice: "{ItemRate}",
      lineTotal: "{ItemAmount}",
      shipping: "{Shipping Charge}",
      currency: "{Currency}",
      note: "{Memo}",
    },
    answers: INVOICE_ANSWERS,
  },
  {
    name: "Xero",
    kind: "customers",
    signatures: [["ContactName", "EmailAddress", "POAddressLine1"]],
    columns: {
      code: "{AccountNumber}",
      name: "{ContactName}",
      email: "{EmailAddress}",
      phone: ["{PhoneNumber}", "{MobileNumber}"],
      address: ["SA", "PO"].map(formatXeroAddress),
    },
  },
  {
    name: "QuickBooks",
    kind: "customers",
    signatures: [
      ["Name", "Company name", "Open balance"],
      ["Name", "Company", "Customer Type", "Opening Balance"],
      ["Customer", "Phone Numbers", "Full Name", "Billing Address"],
    ],
    columns: {
      // Invoices name a customer by this display name, and not by the company.
      name: ["{Name}", "{Customer}"],
      email: "{Email}",
      phone: ["{Phone}", "{Mobile}", "{Phone Numbers}"],
      address: [
        "{Shipping Address}",
        "{Billing Address}",
        "{Street Address}\n{Street}\n{City} {State} {Zip}\n{Country}",
      ],
    },
  },
];
