/**
 * A recipe's proportions are one part, because a merge of two would be a blend that
 * nobody chose. Each lot's `nextLotId` is a part of its own. See mergeEdit.js.
 */
export const RECIPE_LISTS = {
  recipe: {
    splitList: (recipe) => ({
      ...Object.fromEntries(
        recipe.map(({ lotId, nextLotId }) => [lotId, nextLotId]),
      ),
      proportions: recipe.map(({ lotId, parts }) => ({ lotId, parts })),
    }),
    joinParts: ({ proportions, ...nextLotIds }) =>
      proportions.map((component) => ({
        ...component,
        nextLotId: nextLotIds[component.lotId] ?? null,
      })),
  },
};
