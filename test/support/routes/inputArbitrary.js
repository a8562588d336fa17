import {
  KINDS,
  RECORD_KINDS,
  STORED_KINDS,
} from "@drumside/domain/records/kinds.js";
import { omitUndefined } from "@drumside/domain/values/collections.js";
import { camelCase, noCase } from "change-case";
import fc from "fast-check";
import { z } from "zod";
import { getRouteCommand, getRouteFields } from "./routeRequests.js";
import {
  template,
  TEMPLATE_IMPORT_ID,
  TEMPLATE_SNAPSHOT_ID,
} from "./templateRoastery.js";

export const NEW_ID = "00000000-0000-4000-8000-000000000000";

// Dedicated tests cover these fields of a write's envelope, and of a restore.
const SKIPPED_FIELDS = ["clientId", "after", "cursor", "issued"];

const IDS_BY_KIND = {
  ...Object.fromEntries(
    RECORD_KINDS.map((kind) => [
      kind,
      template.records.list(kind).map(({ id }) => id),
    ]),
  ),
  accountingExports: template.records
    .list("accountingExports")
    .map(({ id }) => id),
  invoiceLines: template.records
    .list("invoices")
    .map(({ lines }) => lines[0].id),
  imports: [TEMPLATE_IMPORT_ID],
  snapshots: [TEMPLATE_SNAPSHOT_ID],
  changes: template.records
    .list("orders")
    .map(({ history }) => history.at(-1).clientId),
  movements: template.records.list("movements").map(({ id }) => id),
};

const PICKING_LINE_IDS = template.records
  .list("orders")
  .filter(({ fulfillment }) => fulfillment === "picking")
  .flatMap(({ lines }) => lines.map(({ id }) => id));

const KINDS_BY_PATH_SEGMENT = { batches: "roastedStock" };

// "standing order id" also contains "order id".
const KINDS_BY_NOUN_LENGTH = STORED_KINDS.toSorted(
  (left, right) => KINDS[right].noun.length - KINDS[left].noun.length,
);

const isAccepted = (schema, value) => schema.safeParse(value).success;

/** Strips wrappers and pipes down to the schema that has the structure. */
function unwrapSchema(schema) {
  if (schema.def.innerType) return unwrapSchema(schema.def.innerType);
  if (!(schema instanceof z.ZodPipe)) return schema;
  return unwrapSchema(schema.out.type === "array" ? schema.out : schema.in);
}

/** The ids that a field can hold, judging by its name; `null` if it has no hint. */
function listIdsByName(route, path) {
  const name = noCase(path.findLast((key) => typeof key === "string"));
  if (path[0] === "packed" && name === "line id") return PICKING_LINE_IDS;
  if (name.endsWith("user id")) return IDS_BY_KIND.users;
  if (name !== "id") {
    const kind = KINDS_BY_NOUN_LENGTH.find((kind) =>
      name.includes(`${KINDS[kind].noun} id`),
    );
    return IDS_BY_KIND[kind] ?? null;
  }
  if (path.length > 1 || !route.params?.shape.id) return [NEW_ID];
  const [, segment] = route.url.split("/");
  const kind =
    getRouteCommand(route)?.entity ??
    KINDS_BY_PATH_SEGMENT[segment] ??
    camelCase(segment);
  return IDS_BY_KIND[kind] ?? null;
}

/**
 * An arbitrary of a route's fields, derived from its schemas. Ids come from the
 * template, and other values from `values`. `idPaths` lists where ids go.
 */
export function createInputArbitrary(route, values) {
  const idPaths = new Map();
  const valuesBySchema = new Map();

  function buildObject(shape, path, defaultKind) {
    const entries = Object.entries(shape).filter(
      ([name]) => !SKIPPED_FIELDS.includes(name),
    );
    // Few optional fields at a time, as most combinations break some rule.
    const absent = {
      arbitrary: fc.constant(undefined),
      weight: Math.ceil(entries.length / 3),
    };
    const fields = entries.map(([name, schema]) => {
      const present = buildValue(schema, [...path, name], defaultKind);
      return [name, schema.isOptional() ? fc.oneof(absent, present) : present];
    });
    return fc.record(Object.fromEntries(fields)).map(omitUndefined);
  }

  function buildValue(schema, path, defaultKind) {
    const core = unwrapSchema(schema);
    if (core.type === "object") {
      return buildObject(core.shape, path, defaultKind);
    }
    if (core.type === "array") {
      return fc.tuple(buildValue(core.element, [...path, 0], defaultKind));
    }
    if (core.type === "enum") {
      return fc.constantFrom(
        ...(core.options.includes(defaultKind) ? [defaultKind] : core.options),
      );
    }
    if (core.format === "guid") {
      idPaths.set(path.join("."), path);
      return fc.constantFrom(
        ...(listIdsByName(route, path) ?? IDS_BY_KIND[defaultKind]),
      );
    }
    if (!valuesBySchema.has(schema)) {
      valuesBySchema.set(
        schema,
        values.filter((value) => isAccepted(schema, value)),
      );
    }
    const [firstValue, ...otherValues] = valuesBySchema.get(schema);
    return fc.constantFrom(firstValue, ...otherValues);
  }

  // In each variant, ids without a hint and `kind` fields agree on one kind.
  const variants = Object.keys(IDS_BY_KIND).map((kind) =>
    buildObject(getRouteFields(route), [], kind),
  );
  return { arbitrary: fc.oneof(...variants), idPaths: [...idPaths.values()] };
}
