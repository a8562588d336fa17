import { createBlend } from "@drumside/domain/blending/blendCommands.js";

/** Adds the coffees Brazil and Guji, each of its own lot, and a 60 : 40 blend of them. */
export async function setUpBlend(roastery) {
  async function addOrigin(name, sku) {
    const lot = await roastery.addLot({
      code: `${sku}-LOT`,
      onHandKg: "200",
      arrivedAt: "2025-01-01",
    });
    const coffee = await roastery.addCoffee([lot], { name, sku });
    const addRoast = (greenKg, roastedKg, fields) =>
      roastery.addRoast({
        productId: coffee.id,
        inputs: [{ lotId: lot.id, kg: greenKg }],
        roastedKg,
        ...fields,
      });
    return { id: coffee.id, lot, addRoast };
  }

  /** `components` are `[coffee, parts]` pairs. */
  const addBlendProduct = (name, components) =>
    roastery.addProduct({
      name,
      sku: name.toUpperCase(),
      unit: "kg",
      blendOf: components.map(([{ id }, parts]) => ({ coffeeId: id, parts })),
    });

  const brazil = await addOrigin("Brazil", "BRA");
  const guji = await addOrigin("Guji", "GUJI");
  const house = await addBlendProduct("House", [
    [brazil, 60],
    [guji, 40],
  ]);
  return {
    brazil,
    guji,
    house,
    addBlendProduct,
    /** `parts` are `[batch, kg]` pairs. */
    mixBatches: (parts, fields) =>
      roastery.saveRecord(createBlend, {
        productId: house.id,
        inputs: parts.map(([{ id }, kg]) => ({ batchId: id, kg })),
        ...fields,
      }),
    orderCoffee: ({ id }, qty, fields) =>
      roastery.addConfirmedOrder({
        lines: [{ productId: id, qty, unitPrice: "30" }],
        ...fields,
      }),
  };
}
