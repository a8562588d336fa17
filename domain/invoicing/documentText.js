import { EXEMPTIONS } from "./billingFields.js";
import { COUNTRY_NAMES } from "./countries.js";

export const DOCUMENT_TITLES = {
  invoices: "Invoice",
  creditNotes: "Credit note",
};

export const listAddressLines = ({ street, postcode, city, countryCode }) => {
  const isPostcodeLast = ["US", "CA", "GB", "AU", "NZ", "IE"].includes(
    countryCode,
  );
  const townParts = isPostcodeLast ? [city, postcode] : [postcode, city];
  return [
    ...(street?.split("\n") ?? []),
    townParts.filter(Boolean).join(" "),
    COUNTRY_NAMES[countryCode],
  ].filter(Boolean);
};

export const describeExemption = ({ reason, note }) =>
  [EXEMPTIONS[reason].statement, note].filter(Boolean).join(" ");

export const formatLineQuantity = ({ qty, unit }) =>
  unit ? `${qty}\u00a0${unit}` : String(qty);

export const listPoNumbers = ({ orders }) => [
  ...new Set(orders.map(({ poNumber }) => poNumber).filter(Boolean)),
];

/** The rates to show. An exempt document gives its reason instead. */
export const listShownTaxes = ({ taxes, exemption }) =>
  exemption ? [] : taxes;
