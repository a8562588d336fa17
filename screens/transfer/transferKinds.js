import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";

/** Every kind that can be exported. One with `importHint` can also be imported. */
export const TRANSFER_KINDS = [
  {
    kind: "customers",
    title: "Customers",
    icon: "storefront-outline",
    subtitle: "Also from Shopify, Xero or QuickBooks",
    importHint:
      "One row for each customer, with a name. Code, e-mail, phone and address are optional.",
  },
  {
    kind: "products",
    title: "Products",
    icon: "pricetag-outline",
    subtitle: "Also from Shopify, WooCommerce or Square",
    importHint:
      "One row for each product, with a name, a price and a pack size such as 250 g or 12 oz. SKU and recipe are optional.",
  },
  {
    kind: "lots",
    title: "Green lots",
    icon: "leaf-outline",
    exportHint: "By arrival date",
    importHint:
      "One row for each lot, with a code, an origin and an arrival date. Give its stock as a weight, or as bags and a bag weight. A lot that you already have keeps its stock.",
  },
  {
    kind: "suppliers",
    feature: "buying",
    title: "Suppliers",
    icon: "business-outline",
    importHint:
      "One row for each supplier, with a name. E-mail, phone and the lead time in days or weeks are optional.",
  },
  {
    kind: "contracts",
    feature: "buying",
    title: "Contracts",
    icon: "document-text-outline",
    importHint:
      "One row for each contract, with its reference, the supplier, the coffee, the bags and their weight. Price, dates, the lot and the bags drawn or left are optional.",
  },
  {
    kind: "cuppings",
    title: "Cuppings",
    icon: "cafe-outline",
    subtitle: "After green lots",
    importHint:
      "One row for each cupped sample, with its lot code, the date, the cupper, and a total or every score of the form.",
  },
  {
    kind: "analyses",
    title: "Analyses",
    icon: "flask-outline",
    subtitle: "After green lots",
    importHint:
      "One row for each analysis, with its lot code, the date and whatever you measured.",
  },
  {
    kind: "orders",
    title: "Orders",
    icon: "receipt-outline",
    subtitle: "Also from Shopify, WooCommerce, Xero or QuickBooks",
    importHint:
      "One row for each order line, with a date, a customer, a product and a quantity, or your web shop's export as it is. Open orders go into the roast plan, and finished ones move no stock.",
    resultHint: `Finished orders older than ${RETENTION_DAYS} days are under their customer and in Reports, not in Orders.`,
    exportHint: "One row for each line, by order date",
  },
  {
    kind: "customerPrices",
    title: "Customer prices",
    icon: "pricetags-outline",
    subtitle: "After customers and products",
    importHint:
      "One row for each price, with the customer's code or name, the product's SKU or name, and the price. Prices that are not in the file stay.",
  },
  {
    kind: "callOffs",
    feature: "buying",
    title: "Call-offs",
    icon: "boat-outline",
  },
  {
    kind: "standingOrders",
    feature: "standingOrders",
    title: "Standing orders",
    icon: "repeat",
  },
  { kind: "interactions", title: "Interactions", icon: "chatbubbles-outline" },
  {
    kind: "adjustments",
    title: "Stock adjustments",
    icon: "swap-vertical-outline",
  },
  {
    kind: "productionOrders",
    title: "Loads",
    icon: "flame-outline",
  },
  { kind: "roastedStock", title: "Batches", icon: "cube-outline" },
  {
    kind: "invoices",
    feature: "invoices",
    title: "Invoices",
    icon: "document-text-outline",
  },
  {
    kind: "creditNotes",
    feature: "invoices",
    title: "Credit notes",
    icon: "arrow-undo-outline",
  },
  {
    kind: "payments",
    feature: "invoices",
    title: "Payments",
    icon: "cash-outline",
  },
  { kind: "users", title: "Team", icon: "people-outline" },
  { kind: "roasteries", title: "Settings", icon: "settings-outline" },
];
