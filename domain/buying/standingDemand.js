import { getRoastProfile } from "../planning/loadWeights.js";
import { isBlend } from "../products/blendRecipe.js";
import { sumParts } from "../products/recipeParts.js";
import { listStandingWeights } from "../standing/demand.js";
import { shiftDate } from "../values/dates.js";
import { listCurrentComponents } from "./followingLots.js";

// Long enough for an order that comes every second or fourth week.
const WEEK_COUNT = 4;

let cache = { inputs: [], weights: [] };

/** Listing every delivery is slow, and most changes leave its inputs alone. */
function listCachedWeights(records, today) {
  const inputs = [
    today,
    ...["standingOrders", "customers", "products"].flatMap((kind) =>
      records.list(kind),
    ),
  ];
  const isCurrent =
    inputs.length === cache.inputs.length &&
    inputs.every((input, index) => input === cache.inputs[index]);
  if (!isCurrent) {
    const range = { from: today, to: shiftDate(today, 7 * WEEK_COUNT - 1) };
    cache = { inputs, weights: listStandingWeights(records, range) };
  }
  return cache.weights;
}

const getShare = (item, items) => item.parts / sumParts(items).toNumber();

/** The `{lotId, kg}` of green that `roastedKg` of the coffee `productId` take. */
function listGreenWeights(records, productId, roastedKg, roastery) {
  const coffee = records.get("products", productId);
  if (isBlend(coffee)) {
    return coffee.blendOf.flatMap((item) => {
      const kg = roastedKg * getShare(item, coffee.blendOf);
      return listGreenWeights(records, item.coffeeId, kg, roastery);
    });
  }
  const { lossPct } = getRoastProfile(records, coffee, roastery);
  const greenKg = (100 * roastedKg) / (100 - lossPct);
  return listCurrentComponents(records, coffee.recipe).map((item) => ({
    lotId: item.lot.id,
    kg: greenKg * getShare(item, coffee.recipe),
  }));
}

/** By lot id, the green that standing orders need in a mean week, as a number. */
export function sumStandingGreenKg(records, { today, roastery }) {
  const weights = listCachedWeights(records, today).flatMap(
    ({ productId, kg }) =>
      listGreenWeights(records, productId, kg / WEEK_COUNT, roastery),
  );
  const kgByLotId = new Map();
  for (const { lotId, kg } of weights) {
    kgByLotId.set(lotId, (kgByLotId.get(lotId) ?? 0) + kg);
  }
  return kgByLotId;
}
