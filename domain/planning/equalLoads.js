import { compareStrings } from "../values/collections.js";

const STATE_RANKS = { done: 0, roasting: 1, planned: 2 };

const getSequenceKey = ({ state, startedAt, id }) =>
  `${STATE_RANKS[state]} ${startedAt ?? ""} ${id}`;

/** Sorts loads in the sequence in which they are roasted. */
export const compareLoads = (left, right) =>
  compareStrings(getSequenceKey(left), getSequenceKey(right));

/** Such as "2 of 5", among the `loads` of the same coffee, day and target. Null for a single one. */
export function describeLoadPosition(load, loads) {
  const equalLoads = loads.filter((other) =>
    ["productId", "roastDate", "targetKg"].every(
      (field) => other[field] === load[field],
    ),
  );
  if (equalLoads.length < 2) return null;
  const earlierLoads = equalLoads.filter(
    (other) => compareLoads(other, load) < 0,
  );
  return `${earlierLoads.length + 1} of ${equalLoads.length}`;
}
