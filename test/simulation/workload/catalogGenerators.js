import { INTERACTION_TYPES } from "@drumside/domain/customers/logInteraction.js";
import { MAX_NOTE_LENGTH } from "@drumside/domain/limits.js";
import { getProductRole } from "@drumside/domain/products/coffee.js";

const STAFF_ROLES = ["sales", "warehouse", "production"];

const isCoffee = (product) => getProductRole(product) === "coffee";

const PRODUCT_VARIANTS = [
  () => ({ unit: "bag1kg" }),
  ({ pickRecord, pickItem }) => ({
    unit: "kg",
    recipe: [
      {
        lotId: pickRecord("lots").id,
        parts: 1,
        nextLotId: pickItem([null, pickRecord("lots").id]),
      },
    ],
  }),
  ({ pickRecord }) => ({
    unit: "kg",
    recipe: [],
    blendOf: [{ coffeeId: pickRecord("products", isCoffee).id, parts: 1 }],
  }),
  ({ pickRecord }) => ({
    unit: "bag250g",
    minBagCount: 24,
    coffeeId: pickRecord("products", isCoffee).id,
  }),
];

export const CATALOG_GENERATORS = {
  createCustomer: ({ drawText }) => ({
    name: drawText("Café"),
    code: drawText("CUST"),
  }),

  updateCustomer: ({ pickRecord, pickItem, drawText }) => ({
    id: pickRecord("customers").id,
    [pickItem(["name", "code", "address", "round"])]: drawText("CUST"),
  }),

  logInteraction: ({ pickRecord, pickItem, drawBoolean }) => ({
    customerId: pickRecord("customers").id,
    batchId: drawBoolean(0.2) ? pickRecord("roastedStock").id : null,
    type: pickItem(INTERACTION_TYPES),
    note: "珈".repeat(drawBoolean(0.05) ? MAX_NOTE_LENGTH : 20),
    occurredAt: new Date().toISOString(),
  }),

  mergeCustomer({ pickRecord, drawBoolean }) {
    const standingOrder = drawBoolean(0.3) && pickRecord("standingOrders");
    return {
      id: standingOrder ? standingOrder.customerId : pickRecord("customers").id,
      keptCustomerId: pickRecord("customers").id,
      archivedStandingOrderIds: standingOrder ? [standingOrder.id] : [],
    };
  },

  updateInteraction: ({ pickRecord, pickItem, drawText }) => ({
    id: pickRecord("interactions").id,
    ...pickItem([
      { type: pickItem(INTERACTION_TYPES) },
      { note: drawText("Note") },
    ]),
  }),

  removeInteraction: ({ pickRecord }) => ({
    id: pickRecord("interactions").id,
  }),

  setCustomerPrice: ({ pickRecord, drawInteger }) => ({
    customerId: pickRecord("customers").id,
    productId: pickRecord("products").id,
    unitPrice: drawInteger(5, 40),
  }),

  removeCustomerPrice({ pickRecord }) {
    const { customerId, productId } = pickRecord("customerPrices");
    return { customerId, productId };
  },

  createProduct: (context) => ({
    name: context.drawText("Product"),
    sku: context.drawText("SKU"),
    unitPrice: context.drawInteger(5, 40),
    ...context.pickItem(PRODUCT_VARIANTS)(context),
  }),

  updateProduct: (context) => ({
    id: context.pickRecord("products").id,
    ...context.pickItem(PRODUCT_VARIANTS)(context),
  }),

  updateRoastery: ({ pickRecord, drawKg }) => ({
    id: pickRecord("roasteries").id,
    lowStockKg: drawKg(10, 90),
  }),

  updateUser: ({ pickRecord, pickItem }) => ({
    id: pickRecord("users", ({ role }) => role !== "admin").id,
    role: pickItem(STAFF_ROLES),
  }),
};
