import { INTERACTION_TYPES } from "@drumside/domain/customers/logInteraction.js";
import { MAX_NOTE_LENGTH } from "@drumside/domain/limits.js";

const STAFF_ROLES = ["sales", "warehouse", "production"];

export const CATALOG_GENERATORS = {
  createCustomer: ({ drawText }) => ({
    name: drawText("Café"),
    code: drawText("CUST"),
  }),

  updateCustomer: ({ pickRecord, pickItem, drawText }) => ({
    id: pickRecord("customers").id,
    [pickItem(["name", "code", "address"])]: drawText("CUST"),
  }),

  logInteraction: ({ pickRecord, pickItem, drawInteger }) => ({
    customerId: pickRecord("customers").id,
    type: pickItem(INTERACTION_TYPES),
    note: "珈".repeat(drawInteger(1, MAX_NOTE_LENGTH)),
    occurredAt: new Date().toISOString(),
  }),

  createProduct: ({ drawText, drawInteger, pickItem }) => ({
    name: drawText("Product"),
    sku: drawText("SKU"),
    unitPrice: drawInteger(5, 40),
    unit: pickItem(["bag250g", "bag1kg", "kg"]),
  }),

  updateProduct: ({ pickRecord, drawInteger }) => ({
    id: pickRecord("products").id,
    unitPrice: drawInteger(5, 40),
  }),

  updateRoastery: ({ pickRecord, drawKg }) => ({
    id: pickRecord("roasteries").id,
    lowStockKg: drawKg(10, 90),
  }),

  createUser: ({ drawText, pickItem }) => ({
    name: drawText("Teammate"),
    email: `${drawText("teammate")}@roastery.test`,
    role: pickItem(STAFF_ROLES),
  }),

  updateUser: ({ pickRecord, pickItem }) => ({
    id: pickRecord("users", ({ role }) => role !== "admin").id,
    role: pickItem(STAFF_ROLES),
  }),
};
