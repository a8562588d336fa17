import { parse as parseUuid, v5 as createNameBasedUuid } from "uuid";

const ID_NAMESPACE = parseUuid("6f1d6a52-3c0e-4b7d-9a58-2e41c7b0d913");

/** A UUID that the device and the server both compute from the same input. */
export function deriveId(sourceId, label) {
  return createNameBasedUuid(`${sourceId}:${label}`, ID_NAMESPACE);
}
