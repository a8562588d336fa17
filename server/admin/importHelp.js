import { IMPORT_DEFINITIONS } from "../import/kinds/index.js";

const QUESTIONS = `Questions for --answer. An answer holds for every row:
  encoding             windows-1252, utf-16le and others, if a CSV is not UTF-8
  sheet                the name of the sheet to read
  dateOrder            dmy, mdy
  decimal              point, comma
  unit                 kg, lb: the unit of a bare weight
  unit.unit            g, kg, oz, lb: the unit of a bare pack size
  leadTimeDays.unit    days, weeks
  FIELD.order, FIELD.decimal, FIELD.unit
                       as dateOrder, decimal and unit, for one column
  FIELD.column         a column's number, derived, none
  FIELD.value          one value for every row
  preset, remembered   no: ignore a known export's layout, or earlier answers

  onHandKg.basis       bags, weight: what a stock column counts
  onHandKg.source      bags, weight: which holds if they disagree
  onHandKg.default     none, bags: the stock of a lot with an empty cell
  costPerKg.basis      kg, lb, bag, lot: what a cost pays for
  unitPrice.basis      list, net: a customer price beside a discount

  fulfillment.default  delivered, unfulfilled: orders that do not say
  fulfillment.older    the same, for open orders over 30 days old
  discount.basis       percent, line: a discount without a sign
  discount.scale       fraction, percent: whether 0.1 is 10%
  orderDiscount.scope  includes, adds: beside the discounts of its lines
  FIELD.repeated       once, each: a sum that is on each row of an order
  tax.basis            included, added

Each of these is about one value. NAME.all, as in productId.all=create,
answers all of a name:
  customerId:TEXT, productId:TEXT, lotId:TEXT
                       a code, create, skip
  status:TEXT          unfulfilled, delivered and others, skip
  unit:NAME            a size, each (not coffee), skip
  grind:TEXT           yes, no, skip
  duplicate:CODE       same, new, skip
  credit:NUMBER        the credited order's number, latest, skip
  lineTotal:differs    amount, price, skip
  total:differs        total, lines, skip
  unitPrice:empty      list, skip`;

const FIELD_NOTES = `A field's name is always recognised as its header. Case, spaces, punctuation
and a unit, as in "Stock (lb)", do not matter. recipe holds lot codes and
blendOf holds SKUs, with their parts: "ETH-0142 60; BRA-0310 40". coffeeId is
the SKU of the coffee whose stock a pack shares.`;

function listFields([kind, { fields }]) {
  const names = Object.entries(fields).map(([name, { isRequired }]) =>
    isRequired ? `${name}*` : name,
  );
  return `${kind}: ${names.join(", ")}`;
}

/** The text after the options of `import --help`. */
export function formatImportHelp({ command }) {
  const help = command.createHelp();
  const fieldLists = Object.entries(IMPORT_DEFINITIONS).map((definition) =>
    help.boxWrap(listFields(definition), 78).replace(/^/gm, "  "),
  );
  return [
    "\nFields for --map. A new record needs those marked *:",
    ...fieldLists,
    FIELD_NOTES,
    QUESTIONS,
  ].join("\n\n");
}
