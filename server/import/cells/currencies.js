const CURRENCY_CODES = new Set(Intl.supportedValuesOf("currency"));

// These codes are also English words that occur in headers.
const ENGLISH_WORDS = new Set(["all", "cup", "top", "try"]);

/** Whether a lower-case word is a currency's sign or ISO 4217 code. */
export function isCurrency(word) {
  if (/^\p{Sc}$/u.test(word)) return true;
  return CURRENCY_CODES.has(word.toUpperCase()) && !ENGLISH_WORDS.has(word);
}

/** The lower-case signs, codes and names that can stand for `currency`. */
export function listCurrencySpellings(currency) {
  const [sign, symbol, name] = ["narrowSymbol", "symbol", "name"].map(
    (currencyDisplay) =>
      new Intl.NumberFormat("en", {
        style: "currency",
        currency,
        currencyDisplay,
      })
        .formatToParts(2)
        .find(({ type }) => type === "currency").value,
  );
  const pluralName = name.split(" ").at(-1);
  return [
    currency,
    sign,
    symbol,
    currency + sign,
    sign + currency,
    currency.slice(0, 2) + sign,
    pluralName,
    pluralName.replace(/s$/, ""),
  ].map((spelling) => spelling.toLowerCase());
}
