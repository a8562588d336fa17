import { loadCustomer, resolveCustomer } from "../customers/resolveCustomer.js";
import { MAX_CODE_LENGTH } from "../limits.js";
import {
  findCurrentVersion,
  readCurrentVersion,
} from "../orders/orderVersions.js";
import { createTextSchema } from "../values/schemas.js";
import { parseScannedText } from "./labelCode.js";
import { normalizeCode } from "./normalizeCode.js";

/** In priority order. The number of an order or a batch ranks below every code field. */
const CODE_INDEXES = [
  { type: "lot", kind: "lots", keyName: "codeKey" },
  { type: "order", kind: "orders", keyName: "codeKey" },
  { type: "cust", kind: "customers", keyName: "codeKey" },
  { type: "order", kind: "orders", keyName: "numberKey" },
  { type: "batch", kind: "roastedStock", keyName: "numberKey" },
  { type: "product", kind: "products", keyName: "eanKey" },
  { type: "product", kind: "products", keyName: "skuKey" },
  { type: "contract", kind: "contracts", keyName: "codeKey" },
];

export const getCodeKind = (type) =>
  CODE_INDEXES.find((index) => index.type === type).kind;

const codeSchema = createTextSchema("Code", MAX_CODE_LENGTH);

/** Whether a record could have `code`. */
export const isValidCode = (code) => codeSchema.safeParse(code).success;

function listLookups(text) {
  const { type, code } = parseScannedText(text);
  if (!isValidCode(code)) return [];
  return CODE_INDEXES.filter((index) => !type || index.type === type).map(
    (index) => ({ ...index, key: normalizeCode(code) }),
  );
}

/** Loads into a RecordSource every record that `resolveCode` reads. */
export function loadCodeCandidates(source, text) {
  return Promise.all(
    listLookups(text).map(async ({ kind, keyName, key }) => {
      const [record] = await source.loadBy(kind, keyName, [key]);
      if (record?.mergedIntoId) await loadCustomer(source, record.id);
      if (record?.replacedByOrderId) {
        await readCurrentVersion(source, record.id);
      }
    }),
  );
}

/** Returns the `{type, kind, record}` that `text` identifies, or null. */
export function resolveCode(records, text) {
  for (const { type, kind, keyName, key } of listLookups(text)) {
    const [record] = records.findBy(kind, keyName, key);
    if (record?.mergedIntoId) {
      return { type, kind, record: resolveCustomer(records, record.id) };
    }
    if (record?.replacedByOrderId) {
      return { type, kind, record: findCurrentVersion(records, record) };
    }
    if (record) return { type, kind, record };
  }
  return null;
}

/** Truncates the code, because a QR code can hold thousands of characters. */
export function describeUnknownCode(text) {
  const characters = [...parseScannedText(text).code];
  const ellipsis = characters.length > MAX_CODE_LENGTH ? "…" : "";
  const code = characters.slice(0, MAX_CODE_LENGTH).join("");
  return `No record for code ${code}${ellipsis}`;
}
