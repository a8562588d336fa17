/**
 * The next value on `scale` after `value`, where `direction` is 1 or -1. An
 * imported value between two steps moves to the adjacent one. Steps are powers
 * of two, so the floating-point arithmetic is exact.
 */
export function stepScore(value, { min, max, step }, direction) {
  const roundBack = direction > 0 ? Math.floor : Math.ceil;
  const stepped = (roundBack(value / step) + direction) * step;
  return Math.min(max, Math.max(min, stepped));
}

/** Every value on `scale`, from the lowest. */
export function listScaleValues({ min, max, step }) {
  return Array.from(
    { length: (max - min) / step + 1 },
    (_, index) => min + index * step,
  );
}
