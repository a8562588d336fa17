import { createContract } from "@drumside/domain/buying/contract.js";
import { createSupplier } from "@drumside/domain/buying/supplier.js";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { createLot } from "@drumside/domain/inventory/lot.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { createProductionOrder } from "@drumside/domain/planning/productionOrder.js";
import { createProduct } from "@drumside/domain/products/product.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";

/**
 * Builders of valid records. `runCommand(command, fields)` must resolve to the
 * changed records by kind.
 */
export function createRecordFactories(runCommand) {
  let codeCount = 0;
  const createCode = (prefix) => `${prefix}-${++codeCount}`;

  /** Runs a command and resolves to the record that it is about. */
  async function saveRecord(command, fields) {
    const records = await runCommand(command, fields);
    return records[command.entity][0];
  }

  const addCustomer = (fields) =>
    saveRecord(createCustomer, {
      name: "Harbour Deli",
      code: createCode("CUST"),
      ...fields,
    });

  const addProduct = (fields) =>
    saveRecord(createProduct, {
      name: "Guji Natural",
      sku: createCode("SKU"),
      unit: "bag250g",
      unitPrice: "12.50",
      ...fields,
    });

  const addLot = (fields) =>
    saveRecord(createLot, {
      code: createCode("LOT"),
      origin: "Ethiopia",
      arrivedAt: "2026-11-02",
      onHandKg: "60",
      ...fields,
    });

  const addSupplier = (fields) =>
    saveRecord(createSupplier, { name: createCode("Importer"), ...fields });

  /** 10 bags of 60 kg at 10.60, unless `fields` say otherwise. */
  const addContract = async (fields = {}) =>
    saveRecord(createContract, {
      code: createCode("P"),
      supplierId: fields.supplierId ?? (await addSupplier()).id,
      coffee: "Guji natural",
      bagCount: 10,
      bagWeightKg: "60",
      costPerKg: "10.60",
      ...fields,
    });

  /** A coffee that loses 15% on a 15 kg drum, in equal parts of `lots`. */
  const addCoffee = (lots, fields) =>
    addProduct({
      unit: "kg",
      recipe: lots.map(({ id }) => ({ lotId: id, parts: 1 })),
      roastLossPct: "15",
      drumLoadKg: "15",
      ...fields,
    });

  /** Plans and records a roast, and resolves to its batch. */
  async function addRoast({ productId, ...fields }) {
    const { id } = await saveRecord(createProductionOrder, {
      productId,
      targetKg: fields.roastedKg,
      roastDate: "2999-01-01",
    });
    const { roastedStock } = await runCommand(completeRoast, { id, ...fields });
    return roastedStock[0];
  }

  async function addDraft(fields = {}) {
    const customerId = fields.customerId ?? (await addCustomer()).id;
    const lines = fields.lines ?? [
      { productId: (await addProduct()).id, qty: 2, unitPrice: "12.50" },
    ];
    return saveRecord(createOrder, { ...fields, customerId, lines });
  }

  async function addConfirmedOrder({
    fulfillment = "unfulfilled",
    ...fields
  } = {}) {
    const { id } = await addDraft(fields);
    let order = await saveRecord(confirmOrder, { id, at: fields.at });
    while (order.fulfillment !== fulfillment) {
      order = await saveRecord(advanceOrder, { id, at: fields.at });
    }
    return order;
  }

  return {
    runCommand,
    saveRecord,
    addCustomer,
    addProduct,
    addLot,
    addSupplier,
    addContract,
    addCoffee,
    addRoast,
    addDraft,
    addConfirmedOrder,
  };
}
