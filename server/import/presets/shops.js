const NO_PRICE_NOTICE =
  "A row without a price, such as an image's, is left out";

const formatShopifyAddress = (prefix) =>
  `{@Company}\n{@Address1}\n{@Address2}\n{@City} {@Province} {@Zip}\n{@Country}`.replaceAll(
    "@",
    `${prefix} `,
  );

const formatWooAddress = (suffix) =>
  `{Company@}\n{Address 1&2@}\n{Address 1@}\n{Address 2@}\n{City@} {State Code@} {Postcode@}\n{Country Code@}`.replaceAll(
    "@",
    ` (${suffix})`,
  );

const listShopAnswers = (customerName) => ({
  "customerId.value": customerName,
  [`customerId:${customerName}`]: "create",
  "fulfillment.default": "unfulfilled",
  "fulfillment.older": "unfulfilled",
  "orderDiscount.scope": "includes",
  "tax.basis": "included",
  "total:differs": "total",
  "amounts.repeated": "once",
});

// An export has each status as its name or as its slug, such as "wc-on-hold".
const WOO_STATUS_ANSWERS = Object.fromEntries(
  [
    ["completed", "delivered"],
    ["processing", "unfulfilled"],
    ["on hold", "draft"],
    ["pending", "draft"],
    ["pending payment", "draft"],
    ["cancelled", "cancelled"],
    ["refunded", "cancelled"],
    ["failed", "cancelled"],
  ].flatMap(([name, status]) => {
    const slug = name.replace(" ", "-");
    return [name, slug, `wc-${slug}`].map((text) => [`status:${text}`, status]);
  }),
);

export const SHOP_PRESETS = [
  {
    name: "Shopify",
    kind: "orders",
    isShop: true,
    signatures: [["Name", "Lineitem quantity", "Lineitem name"]],
    columns: {
      number: "{Name}",
      date: "{Created at}",
      productId: "{Lineitem sku}",
      productName: "{Lineitem name}",
      qty: "{Lineitem quantity}",
      unitPrice: "{Lineitem price}",
      discountAmount: "{Lineitem discount}",
      orderDiscount: "{Discount Amount}",
      subtotal: "{Subtotal}",
      shipping: "{Shipping}",
      tax: "{Taxes}",
      total: "{Total}",
      refund: "{Refunded Amount}",
      currency: "{Currency}",
      paymentStatus: "{Financial Status}",
      fulfillment: "{Fulfillment Status}",
      shipDate: "{Fulfilled at}",
      cancelDate: "{Cancelled at}",
      shipToName: ["{Shipping Name}", "{Billing Name}"],
      shipToAddress: ["Shipping", "Billing"].map(formatShopifyAddress),
      note: "{Notes}",
    },
    answers: {
      ...listShopAnswers("Shopify web shop"),
      "fulfillment:scheduled": "unfulfilled",
      "fulfillment:on hold": "unfulfilled",
    },
  },
  {
    name: "WooCommerce",
    kind: "orders",
    isShop: true,
    signatures: [["Order Number", "Order Status", "Item Cost"]],
    columns: {
      number: "{Order Number}",
      date: "{Order Date}",
      productId: "{SKU}",
      productName: ["{Item Name}", "{Name}", "{Product Name}"],
      variant: "{Product Variation}",
      qty: ["{Quantity}", "{Quantity (- Refund)}"],
      unitPrice: "{Item Cost}",
      shipping: "{Order Shipping Amount}",
      tax: "{Order Total Tax Amount}",
      total: "{Order Total Amount}",
      refund: "{Order Refund Amount}",
      currency: "{Currency}",
      status: "{Order Status}",
      shipDate: "{Completed Date}",
      shipToName: [
        "{First Name (Shipping)} {Last Name (Shipping)}",
        "{First Name (Billing)} {Last Name (Billing)}",
      ],
      shipToAddress: ["Shipping", "Billing"].map(formatWooAddress),
      note: "{Customer Note}",
    },
    answers: {
      ...listShopAnswers("WooCommerce web shop"),
      ...WOO_STATUS_ANSWERS,
    },
  },
  {
    name: "Shopify",
    kind: "products",
    signatures: [
      ["Handle", "Title", "Variant Price"],
      ["URL handle", "Title", "Price"],
    ],
    repeatedHeaders: ["Title", "Status"],
    droppedRows: [
      ["Variant Price", /^$/, NO_PRICE_NOTICE],
      ["Price", /^$/, NO_PRICE_NOTICE],
    ],
    columns: {
      sku: ["{Variant SKU}", "{SKU}"],
      name: "{Title}",
      variant: "{Option1 Value}\n{Option2 Value}\n{Option3 Value}",
      unitPrice: ["{Variant Price}", "{Price}"],
      isArchived: "{Status}",
    },
    answers: {
      "isArchived:active": "false",
      "isArchived:draft": "false",
      "isArchived:unlisted": "false",
      "isArchived:archived": "true",
    },
  },
  {
    name: "WooCommerce",
    kind: "products",
    signatures: [["Type", "SKU", "Name", "Regular price"]],
    droppedRows: [
      [
        "Regular price",
        /^$/,
        "A row without a price, such as the parent of variations, is left out",
      ],
    ],
    columns: {
      sku: "{SKU}",
      name: "{Name}",
      attributes:
        "{Attribute 1 value(s)}\n{Attribute 2 value(s)}\n{Attribute 3 value(s)}",
      unitPrice: "{Regular price}",
    },
  },
  {
    name: "Square",
    kind: "products",
    signatures: [["Item Name", "Variation Name", "Price"]],
    droppedRows: [
      ["Price", /^(variable)?$/i, "An item without a fixed price is left out"],
    ],
    columns: {
      sku: "{SKU}",
      name: "{Item Name}",
      variant: "{Variation Name}",
      unitPrice: "{Price}",
      isArchived: "{Archived}",
    },
  },
  {
    name: "Shopify",
    kind: "customers",
    signatures: [
      ["First Name", "Last Name", "Default Address Company"],
      ["First Name", "Last Name", "Total Spent", "Total Orders"],
    ],
    columns: {
      code: "{Customer ID}",
      name: [
        "{Default Address Company}",
        "{Company}",
        "{First Name} {Last Name}",
        "{Email}",
        "{Phone}",
      ],
      email: "{Email}",
      phone: ["{Phone}", "{Default Address Phone}"],
      address: ["Default Address ", ""].map((prefix) =>
        "{@Address1}\n{@Address2}\n{@City} {@Province Code} {@Zip}\n{@Country Code}".replaceAll(
          "@",
          prefix,
        ),
      ),
    },
  },
];
