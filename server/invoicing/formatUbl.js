import {
  describeExemption,
  listPoNumbers,
} from "@drumside/domain/invoicing/documentText.js";
import { formatPoNumber } from "@drumside/domain/orders/orderIdentity.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import xmlbuilder from "xmlbuilder";
import { buildParty, buildReference, VAT_SCHEME } from "./ublParty.js";

// EN 16931 in UBL 2.1. The order of keys is that of the schema's sequences, and
// xmlbuilder leaves out a key whose value is null or undefined.

const NAMESPACE = "urn:oasis:names:specification:ubl:schema:xsd";

const SYNTAXES = {
  invoices: { root: "Invoice", typeCode: "380", quantity: "InvoicedQuantity" },
  creditNotes: {
    root: "CreditNote",
    typeCode: "381",
    quantity: "CreditedQuantity",
  },
};

const EXEMPTION_CODES = {
  export: { category: "G", reasonCode: "VATEX-EU-G" },
  reverseCharge: { category: "AE", reasonCode: "VATEX-EU-AE" },
  resale: { category: "E" },
};

// UN/ECE Recommendation 20.
const UNIT_CODES = { kg: "KGM", lb: "LBR" };
const PIECE_CODE = "H87";

// UNTDID 4461 and 5189.
const CREDIT_TRANSFER_CODE = "30";
const DISCOUNT_CODE = "95";

const buildAmount = (amount, { currency }) => ({
  "@currencyID": currency,
  "#text": amount,
});

function getCategory(ratePct, { exemption }) {
  if (exemption) return EXEMPTION_CODES[exemption.reason].category;
  if (ratePct === null) return "O";
  return isPositive(ratePct) ? "S" : "Z";
}

function buildPaymentMeans({ seller, number }) {
  if (!seller.bankAccount) return null;
  return {
    "cbc:PaymentMeansCode": CREDIT_TRANSFER_CODE,
    "cbc:PaymentID": number,
    "cac:PayeeFinancialAccount": buildReference(
      seller.bankAccount.replace(/\s/g, ""),
    ),
  };
}

function getExemptionReason({ exemption, taxes }) {
  if (exemption) return describeExemption(exemption);
  return taxes.length === 0 ? "Not subject to tax" : null;
}

function buildTaxTotal(document) {
  const { taxes, exemption, netTotal, taxTotal } = document;
  const untaxed = { ratePct: null, netAmount: netTotal, taxAmount: taxTotal };
  return {
    "cbc:TaxAmount": buildAmount(taxTotal, document),
    "cac:TaxSubtotal": (taxes.length > 0 ? taxes : [untaxed]).map((tax) => ({
      "cbc:TaxableAmount": buildAmount(tax.netAmount, document),
      "cbc:TaxAmount": buildAmount(tax.taxAmount, document),
      "cac:TaxCategory": {
        "cbc:ID": getCategory(tax.ratePct, document),
        "cbc:Percent": tax.ratePct,
        "cbc:TaxExemptionReasonCode":
          EXEMPTION_CODES[exemption?.reason]?.reasonCode,
        "cbc:TaxExemptionReason": getExemptionReason(document),
        "cac:TaxScheme": VAT_SCHEME,
      },
    })),
  };
}

/** The standard has one order reference, so a line names its own if there are several. */
function describeLineOrder({ orderId }, { orders }) {
  if (orders.length === 1) return null;
  const { number, poNumber } = orders.find(({ id }) => id === orderId);
  return poNumber ? `${number}, ${formatPoNumber(poNumber)}` : number;
}

function buildLine(line, index, document, syntax) {
  return {
    "cbc:ID": String(index + 1),
    "cbc:Note": describeLineOrder(line, document),
    [`cbc:${syntax.quantity}`]: {
      "@unitCode": UNIT_CODES[line.unit] ?? PIECE_CODE,
      "#text": String(line.qty),
    },
    "cbc:LineExtensionAmount": buildAmount(line.netAmount, document),
    "cac:AllowanceCharge": isPositive(line.discountAmount)
      ? {
          "cbc:ChargeIndicator": "false",
          "cbc:AllowanceChargeReasonCode": DISCOUNT_CODE,
          "cbc:AllowanceChargeReason": "Discount",
          "cbc:Amount": buildAmount(line.discountAmount, document),
        }
      : null,
    "cac:Item": {
      "cbc:Name": line.description,
      "cac:SellersItemIdentification": buildReference(line.sku),
      "cac:ClassifiedTaxCategory": {
        "cbc:ID": getCategory(line.taxRatePct, document),
        "cbc:Percent": line.taxRatePct,
        "cac:TaxScheme": VAT_SCHEME,
      },
    },
    "cac:Price": { "cbc:PriceAmount": buildAmount(line.unitPrice, document) },
  };
}

function buildOrderFields(document) {
  const { orders } = document;
  const shipDates = orders.map(({ shipDate }) => shipDate).sort();
  const poNumbers = listPoNumbers(document);
  const isSingle = orders.length === 1;
  return {
    "cac:InvoicePeriod": isSingle
      ? null
      : { "cbc:StartDate": shipDates[0], "cbc:EndDate": shipDates.at(-1) },
    "cac:OrderReference":
      poNumbers.length === 1
        ? {
            "cbc:ID": poNumbers[0],
            "cbc:SalesOrderID": isSingle ? orders[0].number : null,
          }
        : null,
  };
}

const buildInvoiceReference = ({ invoiceNumber, invoiceDate }) => ({
  "cac:InvoiceDocumentReference": {
    "cbc:ID": invoiceNumber,
    "cbc:IssueDate": invoiceDate,
  },
});

/** Text between number signs is a subject code (BR-CL-08), so "general" goes first. */
const formatNote = (note) => (note?.includes("#") ? `#AAI#${note}` : note);

/** The XML of an invoice or a credit note. It shows nothing that can change. */
export function formatUbl(kind, document) {
  const syntax = SYNTAXES[kind];
  const isInvoice = kind === "invoices";
  const { seller, buyer, orders, netTotal, grossTotal } = document;
  const terms = isInvoice
    ? seller.paymentNote
    : `Credits ${document.invoiceNumber}`;
  const content = {
    "@xmlns": `${NAMESPACE}:${syntax.root}-2`,
    "@xmlns:cac": `${NAMESPACE}:CommonAggregateComponents-2`,
    "@xmlns:cbc": `${NAMESPACE}:CommonBasicComponents-2`,
    "cbc:CustomizationID": "urn:cen.eu:en16931:2017",
    "cbc:ID": document.number,
    "cbc:IssueDate": document.date,
    "cbc:DueDate": document.dueDate,
    [`cbc:${syntax.root}TypeCode`]: syntax.typeCode,
    "cbc:Note": formatNote(document.note),
    "cbc:DocumentCurrencyCode": document.currency,
    ...buildOrderFields(document),
    "cac:BillingReference": isInvoice ? null : buildInvoiceReference(document),
    "cac:AccountingSupplierParty": buildParty(seller, document, {
      isSeller: true,
    }),
    "cac:AccountingCustomerParty": buildParty(buyer, document, {
      isSeller: false,
    }),
    "cac:Delivery":
      orders.length === 1
        ? { "cbc:ActualDeliveryDate": orders[0].shipDate }
        : null,
    "cac:PaymentMeans": isInvoice ? buildPaymentMeans(document) : null,
    "cac:PaymentTerms": terms && { "cbc:Note": terms },
    "cac:TaxTotal": buildTaxTotal(document),
    "cac:LegalMonetaryTotal": {
      "cbc:LineExtensionAmount": buildAmount(netTotal, document),
      "cbc:TaxExclusiveAmount": buildAmount(netTotal, document),
      "cbc:TaxInclusiveAmount": buildAmount(grossTotal, document),
      "cbc:PayableAmount": buildAmount(grossTotal, document),
    },
    [`cac:${syntax.root}Line`]: document.lines.map((line, index) =>
      buildLine(line, index, document, syntax),
    ),
  };
  const options = { encoding: "UTF-8", invalidCharReplacement: " " };
  return xmlbuilder
    .create({ [syntax.root]: content }, options)
    .end({ pretty: true });
}
