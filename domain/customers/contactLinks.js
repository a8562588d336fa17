/**
 * The `tel:` URL of the first number in free text, or null if it has none.
 * Omits an extension, and the trunk prefix in "+49 (0)40".
 */
export function buildPhoneUrl(phone) {
  const [number] = phone.match(/(\+[\s(]*)?\d[\d\s()./–-]*/) ?? [];
  if (!number) return null;
  const dialed = number.startsWith("+") ? number.replace("(0)", "") : number;
  return `tel:${dialed.replace(/[^+\d]/g, "")}`;
}

export function buildEmailUrl(email) {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}
