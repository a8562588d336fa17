// Green values by a plain walk through events in order of time, in floating
// point. It uses none of the product's code.

/**
 * `events` are `{time, type, kg, value}`, where a "count" has the weight found.
 * Returns each with the lot's `costPerKg` and `stockValue` after it, and the
 * `purchased` and `used` value of it.
 */
export function calculateLotHistory({ kg, costPerKg }, events) {
  let [stockKg, stockValue] = [kg, kg * costPerKg];
  return events
    .toSorted((left, right) => left.time - right.time)
    .map((event) => {
      const isReceipt = event.type === "receipt";
      const usedKg = event.type === "count" ? stockKg - event.kg : event.kg;
      const purchased = isReceipt ? event.value : 0;
      const used = isReceipt ? 0 : (usedKg * stockValue) / stockKg;
      stockKg += isReceipt ? event.kg : -usedKg;
      stockValue += purchased - used;
      const costPerKg = stockValue / stockKg;
      return { ...event, purchased, used, stockValue, costPerKg };
    });
}
