import assert from "node:assert/strict";
import { createTransferRoastery } from "./imports.js";

// Berlin's clocks went forward on 30 March 2025, and back on 26 October.
export const FEBRUARY = { from: "2025-02-01", to: "2025-02-28" };
export const MARCH = { from: "2025-03-01", to: "2025-03-31" };
export const APRIL = { from: "2025-04-01", to: "2025-04-30" };

/** A roastery with one customer, one coffee and a 100 kg lot from January 2025. */
export async function createReportRoastery(server, timeZone = "Europe/Berlin") {
  const roastery = await createTransferRoastery(server, { timeZone });
  const client = await roastery.createClient();
  const customer = await roastery.addCustomer({ code: "DELI" });
  const lot = await roastery.addLot({
    code: "ETH-1",
    arrivedAt: "2025-01-10",
    onHandKg: "100",
    costPerKg: "7.50",
  });
  const coffee = await roastery.addCoffee([lot], { sku: "GUJI" });

  async function fetchReport(path, period) {
    const query = new URLSearchParams(period);
    const { status, body } = await client.get(`/reports/${path}?${query}`);
    assert.equal(status, 200, body.message);
    return body;
  }

  return {
    ...roastery,
    client,
    customer,
    lot,
    coffee,
    fetchReport,

    /** The report's rows, each as an array of `fields`. */
    async fetchRows(name, period, fields) {
      const { rows } = await fetchReport(name, period);
      return rows.map((row) => fields.map((field) => row[field]));
    },

    addSale: (unitPrice, at, fields) =>
      roastery.addConfirmedOrder({
        customerId: customer.id,
        lines: [{ productId: coffee.id, qty: 1, unitPrice }],
        fulfillment: "shipped",
        at,
        ...fields,
      }),

    recordRoast: (greenKg, roastedKg, at, fields) =>
      roastery.addRoast({
        productId: coffee.id,
        inputs: [{ lotId: lot.id, kg: greenKg }],
        roastedKg,
        at,
        ...fields,
      }),
  };
}
