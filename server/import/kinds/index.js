import { analysisImport } from "./analyses.js";
import { contractImport } from "./contracts.js";
import { cuppingImport } from "./cuppings.js";
import { customerPriceImport } from "./customerPrices.js";
import { customerImport } from "./customers.js";
import { lotImport } from "./lots.js";
import { orderImport } from "./orders.js";
import { productImport } from "./products.js";
import { supplierImport } from "./suppliers.js";

/**
 * Every record kind that can be imported. A definition has `planRows(plan, rows)`,
 * which fills an ImportPlan, and `fields`. It may have `describeTotal(plan)`, and
 * `refineMatches(columns)` for headers that depend on their neighbours. Each field has:
 *
 * - `label`: its name for users, which is also a header
 * - `headers`: further headers, comma-separated, the best match first
 * - `isOwnHeader(words)`: a header of these words also matches, with the last rank
 * - `vagueHeaders`: headers that count only if no other column could be the field
 * - `hints`: a pattern for the headers of other columns that could as well hold it
 * - `cellPattern`: what some cell of such a column must match
 * - `isWrongUnit(word)`: a header with this word does not match
 * - `createParser(column, context)`: returns the parser of the column's filled cells
 * - `acceptsMonth`: a date without a day is the first of its month
 * - `isRequired`: a new record needs it
 * - `isExpected(sources)`: without a column, it is asked for although it is optional
 * - `derivation`, `noneLabel`: the option that stands in for a missing column
 * - `derivedFrom`: the fields of which `derivation` needs one
 * - `referenceKind`: the kind of record that it names
 * - `isKey`: it identifies a record, so that a file of updates needs no other
 * - `isTitle`: it names a row in the preview
 * - `isSummable`: a totals row without a label may hold its sum
 * - `formatter`: the `createPreviewFormat` function that shows it
 * - `isRare`: the template leaves it out
 */
export const IMPORT_DEFINITIONS = {
  customers: customerImport,
  products: productImport,
  customerPrices: customerPriceImport,
  lots: lotImport,
  suppliers: supplierImport,
  contracts: contractImport,
  cuppings: cuppingImport,
  analyses: analysisImport,
  orders: orderImport,
};

export const IMPORT_KINDS = Object.keys(IMPORT_DEFINITIONS);
