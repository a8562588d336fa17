import { Big, toKg } from "../values/decimal.js";
import { splitKg } from "../values/kg.js";

/** `splitKg` for a `kg` that may be negative. */
export function splitSignedKg(kg, ratios) {
  const sign = Big(kg).lt(0) ? -1 : 1;
  return splitKg(Big(kg).abs(), ratios).map((share) =>
    toKg(Big(share).times(sign)),
  );
}

/** Attributes `kg` of a roasted batch to its lots, in proportion to their green weight. */
export function splitByLot(kg, { inputs }) {
  const shares = splitSignedKg(
    kg,
    inputs.map((input) => input.kg),
  );
  return inputs.map(({ lotId }, index) => ({ lotId, kg: shares[index] }));
}
