const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z0-9]{11,30}$/;

/** Whether `text` has the form of an IBAN, but fails its ISO 7064 check. */
export function isMistypedIban(text) {
  const iban = text.replace(/\s/g, "").toUpperCase();
  if (!IBAN_PATTERN.test(iban)) return false;
  const digits = [...iban.slice(4), ...iban.slice(0, 4)]
    .map((character) => parseInt(character, 36))
    .join("");
  const remainder = [...digits].reduce(
    (sum, digit) => (sum * 10 + Number(digit)) % 97,
    0,
  );
  return remainder !== 1;
}
