const UPC_A = /^\d{12}$/;

/** The form in which codes are compared. A UPC-A equals its EAN-13. */
export function normalizeCode(code) {
  const normalized = code.trim().normalize("NFC").toUpperCase();
  return UPC_A.test(normalized) ? `0${normalized}` : normalized;
}
