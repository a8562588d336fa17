export const NO_CHOICES = { mapping: [], answers: {} };

const getSourceField = (id) => id.match(/^(\w+)\.(column|value)$/)?.[1];

/**
 * Combines two `{mapping, answers}` about one file. Where `later` gives a field
 * another source, the earlier source and the answers about it no longer hold.
 */
export function mergeChoices(earlier, later) {
  const headers = later.mapping.map(({ header }) => header);
  const changedAnswerIds = Object.keys(later.answers).filter(
    (id) => ![earlier.answers[id], "value"].includes(later.answers[id]),
  );
  const isNewEntry = ({ header, field }) =>
    !earlier.mapping.some(
      (entry) => entry.header === header && entry.field === field,
    );
  const movedFields = [
    ...later.mapping.filter(isNewEntry).map(({ field }) => field),
    ...changedAnswerIds.map(getSourceField),
  ].filter(Boolean);
  const keptEntries = earlier.mapping.filter(
    ({ header, field }) =>
      !headers.includes(header) && !movedFields.includes(field),
  );
  const keptAnswers = Object.entries(earlier.answers).filter(
    ([id]) => !movedFields.includes(id.split(".")[0]),
  );
  return {
    mapping: [...keptEntries, ...later.mapping],
    answers: { ...Object.fromEntries(keptAnswers), ...later.answers },
  };
}
