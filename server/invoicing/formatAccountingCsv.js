import { getTaxLabel } from "@drumside/domain/invoicing/accountingExport.js";
import {
  addAmounts,
  negateAmount,
  roundAmount,
  subtractAmounts,
  ZERO_AMOUNT,
} from "@drumside/domain/invoicing/amounts.js";
import { COUNTRY_NAMES } from "@drumside/domain/invoicing/countries.js";
import {
  formatLineQuantity,
  listPoNumbers,
} from "@drumside/domain/invoicing/documentText.js";
import { Big, isPositive } from "@drumside/domain/values/decimal.js";
import { formatCsvRows } from "../csv/formatCsv.js";

/** Each package reads dates as the company's country writes them. */
function formatDate(date, { seller }) {
  const [year, month, day] = date.split("-");
  const parts = seller.countryCode === "US" ? [month, day] : [day, month];
  return [...parts, year].join("/");
}

/** Each line's share of its rate's tax. The shares add up to the document's tax. */
function divideTax({ lines, taxes, decimalPlaces }) {
  const sumsByRate = new Map();
  return lines.map(({ taxRatePct, netAmount }) => {
    const tax = taxes.find(({ ratePct }) => ratePct === taxRatePct);
    if (!tax || !isPositive(tax.netAmount)) return ZERO_AMOUNT;
    const earlier = sumsByRate.get(taxRatePct) ?? { net: 0, tax: 0 };
    const net = addAmounts(earlier.net, netAmount);
    const share = Big(tax.taxAmount).times(net).div(tax.netAmount);
    const sums = { net, tax: roundAmount(share, decimalPlaces) };
    sumsByRate.set(taxRatePct, sums);
    return subtractAmounts(sums.tax, earlier.tax);
  });
}

/** The packages multiply quantity by price, so a line where that is off goes as 1 unit. */
function getPricing(line) {
  const { qty, unitPrice, netAmount, description } = line;
  const isExact =
    Big(unitPrice).round(2).eq(unitPrice) &&
    Big(unitPrice).times(qty).eq(netAmount);
  if (isExact) return { description, qty, unitPrice };
  const discount = isPositive(line.discountAmount)
    ? `, less ${line.discountAmount}`
    : "";
  return {
    description: `${description}: ${formatLineQuantity(line)} at ${unitPrice}${discount}`,
    qty: 1,
    unitPrice: netAmount,
  };
}

const getReference = (document) =>
  document.invoiceNumber ??
  (listPoNumbers(document).join(", ") ||
    (document.orders.length === 1 ? document.orders[0].number : ""));

// Xero imports a negative amount as a credit note.
const applySign = (amount, { invoiceId }) =>
  invoiceId ? negateAmount(amount) : amount;

/** By format: the header of each column, and its cell for a `(document, line)`. */
const COLUMNS = {
  xero: {
    "*ContactName": ({ buyer }) => buyer.legalName,
    EmailAddress: null,
    POAddressLine1: ({ buyer }) => buyer.street?.replaceAll("\n", ", "),
    POAddressLine2: null,
    POAddressLine3: null,
    POAddressLine4: null,
    POCity: ({ buyer }) => buyer.city,
    PORegion: ({ buyer }) => buyer.region,
    POPostalCode: ({ buyer }) => buyer.postcode,
    POCountry: ({ buyer }) => COUNTRY_NAMES[buyer.countryCode],
    "*InvoiceNumber": ({ number }) => number,
    Reference: getReference,
    "*InvoiceDate": (document) => formatDate(document.date, document),
    "*DueDate": (document) =>
      formatDate(document.dueDate ?? document.date, document),
    Total: (document) => applySign(document.grossTotal, document),
    // Xero refuses a code that is not among its own items.
    InventoryItemCode: null,
    "*Description": (_, line) => line.description,
    "*Quantity": (_, line) => line.qty,
    "*UnitAmount": (document, line) => applySign(line.unitPrice, document),
    Discount: null,
    "*AccountCode": (_, line) => line.accountCode,
    "*TaxType": (_, line) => line.taxName,
    TaxAmount: (document, line) => applySign(line.taxAmount, document),
    TrackingName1: null,
    TrackingOption1: null,
    TrackingName2: null,
    TrackingOption2: null,
    Currency: ({ currency }) => currency,
    BrandingTheme: null,
  },
  quickbooks: {
    "*InvoiceNo": ({ number }) => number,
    "*Customer": ({ buyer }) => buyer.legalName,
    "*InvoiceDate": (document) => formatDate(document.date, document),
    "*DueDate": (document) =>
      formatDate(document.dueDate ?? document.date, document),
    Terms: null,
    Location: null,
    Memo: getReference,
    "Item(Product/Service)": (_, line) => line.sku,
    ItemDescription: (_, line) => line.description,
    ItemQuantity: (_, line) => line.qty,
    ItemRate: (document, line) => applySign(line.unitPrice, document),
    "*ItemAmount": (document, line) => applySign(line.netAmount, document),
    ItemTaxCode: (_, line) => line.taxName,
    ItemTaxAmount: (document, line) => applySign(line.taxAmount, document),
  },
};

/**
 * The file of `accountingExport`, one row for each line of `documents`. It has no
 * byte order mark, which an importer could read as part of the first header.
 */
export function formatAccountingCsv(
  accountingExport,
  documents,
  getAccountCode,
) {
  const columns = COLUMNS[accountingExport.format];
  const namesByLabel = new Map(
    accountingExport.taxNames.map(({ label, name }) => [label, name]),
  );
  const rows = documents.flatMap((document) => {
    const taxAmounts = divideTax(document);
    return document.lines.map((line, index) => {
      const label = getTaxLabel(line.taxRatePct, document.exemption?.reason);
      const row = {
        ...line,
        ...getPricing(line),
        accountCode: getAccountCode(line),
        taxName: namesByLabel.get(label) ?? label,
        taxAmount: taxAmounts[index],
      };
      return Object.values(columns).map((getCell) => getCell?.(document, row));
    });
  });
  return formatCsvRows([Object.keys(columns), ...rows]);
}
