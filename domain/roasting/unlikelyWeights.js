import { getLooseKg } from "../shelf/bags.js";
import { Big } from "../values/decimal.js";

// A drum is overfilled a little at times, and scales disagree a little.
const MAX_DRUM_SHARE = "1.25";
const MAX_ROASTED_SHARE = "1.02";

const MAX_DEVIATION_SHARE = "0.5";

/** Whether `greenKg` is too much for one roast of `product`. */
export const exceedsDrum = (greenKg, { drumLoadKg }) =>
  drumLoadKg !== null && Big(drumLoadKg).times(MAX_DRUM_SHARE).lt(greenKg);

/** Whether a weighing of `kg` is more than `batch` ever held. */
export const exceedsBatch = (kg, { roastedKg }) =>
  Big(roastedKg).times(MAX_ROASTED_SHARE).lt(kg);

/** Whether a weighing of `kg` differs from the loose weight by over half of `batch`. */
export const isFarFromBooks = (kg, batch) =>
  Big(kg)
    .minus(getLooseKg(batch))
    .abs()
    .gt(Big(batch.roastedKg).times(MAX_DEVIATION_SHARE));
