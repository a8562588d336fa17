import {
  getCurrentPrice,
  readCustomerPrices,
} from "../customers/customerPrices.js";
import { loadCustomer, resolveCustomer } from "../customers/resolveCustomer.js";
import { MAX_CODE_LENGTH } from "../limits.js";
import { requireRecord } from "../records/guards.js";
import { omitUndefined } from "../values/collections.js";
import { deriveId } from "../values/ids.js";
import { createNullableTextSchema } from "../values/schemas.js";
import { createLinesSchema, lineSchema, pickLineFields } from "./orderLines.js";

/** A field that a line leaves out keeps what was agreed. */
export const revisedLinesSchema = createLinesSchema(
  lineSchema.partial({ unitPrice: true }).extend({
    grind: createNullableTextSchema("Grind", MAX_CODE_LENGTH).optional(),
  }),
);

/** Loads what `completeContents` reads. */
export async function readContents(source, original, input) {
  const { customerId = original.customerId, lines = original.lines } = input;
  const productIds = lines.map(({ productId }) => productId);
  const customer = await loadCustomer(source, customerId);
  await Promise.all([
    source.load("products", productIds),
    readCustomerPrices(source, customer?.id, lines),
  ]);
}

/** The agreed line that `line` is about: by id, or else by product and grind. */
function findAgreedLine(line, original, unmatchedLines) {
  const candidates = line.id
    ? original.lines.filter(({ id }) => id === line.id)
    : [...unmatchedLines];
  const sameProduct = candidates.filter(
    ({ productId }) => productId === line.productId,
  );
  return (
    sameProduct.find(({ grind }) => grind === line.grind) ?? sameProduct[0]
  );
}

/** The `{customerId, lines}` that the input asks for, at the prices agreed in `original`. */
export function completeContents(original, { records, input, clientId }) {
  const { lines = original.lines } = input;
  const { id: customerId } = resolveCustomer(
    records,
    input.customerId ?? original.customerId,
  );
  const unmatchedLines = new Set(
    original.lines.filter(({ id }) => lines.every((line) => line.id !== id)),
  );
  const completedLines = lines.map((line, index) => {
    const { id: productId } = requireRecord(
      records,
      "products",
      line.productId,
    );
    const agreed = findAgreedLine(line, original, unmatchedLines);
    unmatchedLines.delete(agreed);
    return pickLineFields({
      id: deriveId(clientId, `line:${index}`),
      unitPrice: getCurrentPrice(records, { customerId, productId }),
      ...agreed,
      ...omitUndefined(line),
    });
  });
  return { customerId, lines: completedLines };
}
