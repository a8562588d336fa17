/** A complete SCA 2004 form that totals 86. */
export const SCA_EIGHTS = {
  aroma: 8,
  flavor: 8,
  aftertaste: 8,
  acidity: 8,
  body: 8,
  balance: 8,
  overall: 8,
  uniformity: 10,
  cleanCup: 10,
  sweetness: 10,
};
