const listRecipes = (records) =>
  records
    .findBy("products", "isArchived", false)
    .filter(({ isCoffee, recipe }) => isCoffee && recipe.length > 0);

/** The `{lot, share}` that `lotId` follows; `share` is of the recipes that use `lot`. */
export function listPredecessors(records, lotId) {
  const components = listRecipes(records).flatMap(({ recipe }) => recipe);
  const followed = components.filter(({ nextLotId }) => nextLotId === lotId);
  return [...new Set(followed.map((item) => item.lotId))].map((previousId) => {
    const isOfLot = (item) => item.lotId === previousId;
    return {
      lot: records.get("lots", previousId),
      share:
        followed.filter(isOfLot).length / components.filter(isOfLot).length,
    };
  });
}
