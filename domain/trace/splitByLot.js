import { Big, toKg } from "../values/decimal.js";
import { splitKg } from "../values/kg.js";

/** Attributes `kg` of a batch to its lots, in proportion to their green weight. */
export function splitByLot(kg, { inputs }) {
  const shares = splitKg(
    Big(kg).abs(),
    inputs.map((input) => input.kg),
  );
  const sign = Big(kg).lt(0) ? -1 : 1;
  return inputs.map(({ lotId }, index) => ({
    lotId,
    kg: toKg(Big(shares[index]).times(sign)),
  }));
}
