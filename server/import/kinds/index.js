import { analysisImport } from "./analyses.js";
import { cuppingImport } from "./cuppings.js";
import { customerPriceImport } from "./customerPrices.js";
import { customerImport } from "./customers.js";
import { lotImport } from "./lots.js";
import { orderImport } from "./orders.js";
import { productImport } from "./products.js";

/**
 * Every record kind that can be imported. A definition has `fields`, and:
 *
 * - `refineField(match, matches)`, optional: the field of a header that depends on other headers
 * - `completeRows(rows, context)`, optional: fills values that depend on other rows
 * - `planRows(plan, rows)`: fills an ImportPlan
 *
 * Each of `fields` has:
 *
 * - `label`: its name for users, which is also a header
 * - `headers`: further headers, comma-separated, the best match first. " | " joins equal ranks
 * - `isHeader(words)`: a header of these words also matches, with the last rank
 * - `isWrongUnit(word)`: a header with this word does not match
 * - `isTied(best, other)`: the user chooses between these two matches despite their ranks
 * - `createParser(column, context)`: returns the parser of the column's filled cells
 * - `fallbackField`: the earlier field whose text is parsed if the cell is empty
 * - `isRequired`: a new record needs it
 * - `isKey`: it identifies a record, so that a file of updates needs no other
 * - `isGenerated`: a file may lack this key, and its rows then match by name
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
  cuppings: cuppingImport,
  analyses: analysisImport,
  orders: orderImport,
};

export const IMPORT_KINDS = Object.keys(IMPORT_DEFINITIONS);
