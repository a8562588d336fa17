import { EXEMPTIONS } from "./billingFields.js";
import { COUNTRY_NAMES } from "./countries.js";

export const DOCUMENT_TITLES = {
  invoices: "Invoice",
  creditNotes: "Credit note",
};

const POSTCODE_LAST_COUNTRIES = ["US", "CA", "GB", "AU", "NZ", "IE"];

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

/** Such as "Austin, TX 78701", or "10969 Berlin" with any region below it. */
const listTownLines = ({ postcode, city, region, countryCode }) =>
  POSTCODE_LAST_COUNTRIES.includes(countryCode)
    ? [joinParts([joinParts([city, region], ", "), postcode], " ")]
    : [joinParts([postcode, city], " "), region];

/** A `party` without a country is in that of the `seller`. */
export const listAddressLines = (party, seller) =>
  [
    ...(party.street?.split("\n") ?? []),
    ...listTownLines({
      ...party,
      countryCode: party.countryCode ?? seller.countryCode,
    }),
    COUNTRY_NAMES[party.countryCode],
  ].filter(Boolean);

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
