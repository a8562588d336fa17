// Greece and Northern Ireland have VAT prefixes of their own.
const OTHER_VAT_PREFIXES = { GR: "EL", GB: "XI" };

export const VAT_SCHEME = { "cbc:ID": "VAT" };

export const buildReference = (id) => (id ? { "cbc:ID": id } : null);

/** The tax number as a VAT identifier, which starts with its country (BR-CO-09), or null. */
function getVatId({ taxId, countryCode }, isRequired) {
  const id = taxId.replace(/\s/g, "").toUpperCase();
  const prefixes = [countryCode, OTHER_VAT_PREFIXES[countryCode]];
  if (prefixes.includes(id.slice(0, 2))) return id;
  return isRequired ? countryCode + id : null;
}

/** A document without tax may name no VAT identifier (BR-O-02). */
export function buildParty(party, document, { isSeller }) {
  const { legalName, street, city, postcode, region, taxId } = party;
  // A customer without a country is in the seller's, as its tax also assumes.
  const countryCode = party.countryCode ?? document.seller.countryCode;
  const hasTaxId = document.taxes.length > 0 && Boolean(taxId);
  const needsVatId = isSeller && document.exemption?.reason === "export";
  const vatId = hasTaxId ? getVatId({ taxId, countryCode }, needsVatId) : null;
  const [streetName, ...otherLines] = street?.split("\n") ?? [];
  const hasTaxScheme = vatId || (isSeller && hasTaxId);
  return {
    "cac:Party": {
      "cac:PartyIdentification":
        isSeller && !vatId ? buildReference(taxId ?? legalName) : null,
      "cac:PostalAddress": {
        "cbc:StreetName": streetName,
        "cbc:AdditionalStreetName": otherLines.join(", ") || null,
        "cbc:CityName": city,
        "cbc:PostalZone": postcode,
        "cbc:CountrySubentity": region,
        "cac:Country": { "cbc:IdentificationCode": countryCode },
      },
      "cac:PartyTaxScheme": hasTaxScheme
        ? {
            "cbc:CompanyID": vatId ?? taxId,
            "cac:TaxScheme": vatId ? VAT_SCHEME : { "cbc:ID": "TAX" },
          }
        : null,
      "cac:PartyLegalEntity": {
        "cbc:RegistrationName": legalName,
        "cbc:CompanyID": hasTaxScheme ? null : taxId,
      },
    },
  };
}
