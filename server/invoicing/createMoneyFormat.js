/** Amounts have the document's decimals, and unit prices up to 4. */
export function createMoneyFormat({ currency, decimalPlaces }) {
  const format = new Intl.NumberFormat("en-US", {
    style: "currency",
    currency,
    minimumFractionDigits: decimalPlaces,
    maximumFractionDigits: 4,
  });
  return (amount) => format.format(amount);
}
