// A coffee with a `blendOf` of `{coffeeId, parts}` is mixed from roasted coffees.

/** The `blendKey` of every product that has a `blendOf`. */
export const BLEND_KEY = "blend";

export const isBlend = ({ isCoffee, blendOf }) =>
  isCoffee && blendOf.length > 0;

export const listComponentIds = ({ blendOf }) =>
  blendOf.map(({ coffeeId }) => coffeeId);

export const readBlendProducts = (source) =>
  source.loadBy("products", "blendKey", [BLEND_KEY]);

export const listBlendProducts = (records) =>
  records.findBy("products", "blendKey", BLEND_KEY).filter(isBlend);

/** `coffeeIds` and their components at any depth, each blend before its components. */
export function expandBlends(records, coffeeIds) {
  const blendsById = new Map(
    listBlendProducts(records).map((blend) => [blend.id, blend]),
  );
  const visitedIds = new Set();
  const postOrder = [];
  function visitCoffee(id) {
    if (visitedIds.has(id)) return;
    visitedIds.add(id);
    if (blendsById.has(id)) {
      listComponentIds(blendsById.get(id)).forEach(visitCoffee);
    }
    postOrder.push(id);
  }
  coffeeIds.forEach(visitCoffee);
  return postOrder.reverse();
}

/** The blends that have any of `coffeeIds` as a component, at any depth. */
export const listContainingBlends = (records, coffeeIds) =>
  listBlendProducts(records).filter((blend) =>
    expandBlends(records, listComponentIds(blend)).some((id) =>
      coffeeIds.includes(id),
    ),
  );
