import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import { createRoastingScenario, getMarchTime } from "./roastingScenario.js";

/**
 * An order of 8 bags at an agreed 10.00 and 2 kg at 30.00, both from a 10 kg
 * batch. It was taken on 20 March. The bags' list price is 12.50.
 */
export async function createOrderScenario(fulfillment, orderFields) {
  const scenario = await createRoastingScenario();
  const { records, coffee, admin, runCommand } = scenario;
  const bag = await scenario.addProduct({ coffeeId: coffee.id });
  const batch = await scenario.addOpeningBatch("10", 19);
  const order = await scenario.addConfirmedOrder({
    lines: [
      { productId: bag.id, qty: 8, unitPrice: "10", grind: "Filter" },
      { productId: coffee.id, qty: 2, unitPrice: "30" },
    ],
    fulfillment,
    at: getMarchTime(20),
    ...orderFields,
  });
  const runAs = (role, command, fields) =>
    runCommand(command, fields, { ...admin, role });
  const getOrder = ({ id }) => records.get("orders", id);

  return {
    ...scenario,
    bag,
    batch,
    order,
    runAs,
    getOrder,
    listConfirmedOrders: () =>
      records.list("orders").filter(({ status }) => status === "confirmed"),

    /** Gives the lines of `version` the `quantities`, and resolves to the result. */
    async revise(version, quantities, { role = "sales", ...fields } = {}) {
      const lines = version.lines.map((line, index) => ({
        ...line,
        qty: quantities[index],
      }));
      const input = { id: version.id, lines, ...fields };
      return (await runAs(role, reviseConfirmedOrder, input)).orders[0];
    },

    /** Packs `qty` of the order's bags, and resolves to `[order, followUp]`. */
    async packBags(qty, { substitute, ...fields }) {
      const packed = [{ lineId: order.lines[0].id, qty, substitute }];
      const input = { id: order.id, packed, ...fields };
      return (await runAs("warehouse", advanceOrder, input)).orders;
    },
  };
}

export const listQuantities = ({ lines }) => lines.map(({ qty }) => qty);
