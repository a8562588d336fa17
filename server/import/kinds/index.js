import { analysisImport } from "./analyses.js";
import { cuppingImport } from "./cuppings.js";
import { customerPriceImport } from "./customerPrices.js";
import { customerImport } from "./customers.js";
import { lotImport } from "./lots.js";
import { orderImport } from "./orders.js";
import { productImport } from "./products.js";

/**
 * Every record kind that can be imported, as `{fields, planRows}`.
 * `planRows(plan, rows)` fills an ImportPlan. Each of `fields` has:
 *
 * - `label`: its name for users, which is also a header
 * - `headers`: further headers, comma-separated, the best match first
 * - `createParser(column, context)`: returns the parser of the column's filled cells
 * - `isRequired`: a new record needs it
 * - `isKey`: it identifies a record, so that a file of updates needs no other
 * - `isGenerated`: a file may lack this key, and its rows then match by name
 * - `isTitle`: it names a row in the preview
 * - `formatter`: the `createPreviewFormat` function that shows it
 * - `isRare`: the template leaves it out
 */
export const IMPORT_DEFINITIONS = {
  customers: customerImport,
  products: productImport,
  customerPrices: customerPriceImport,
  lots: lotImport,
  cuppings: cuppingImport,
  analyses: analysisImport,
  orders: orderImport,
};

export const IMPORT_KINDS = Object.keys(IMPORT_DEFINITIONS);
