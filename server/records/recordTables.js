import { COMPUTED_KEYS } from "@drumside/domain/records/indexKeys.js";
import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { camelCase, snakeCase } from "change-case";

/** Array fields that are stored as rows of a child table, ordered by position. */
const CHILD_TABLES = {
  orders: [
    { field: "lines", name: "order_lines", parentColumn: "order_id" },
    { field: "history", name: "order_events", parentColumn: "order_id" },
    {
      field: "allocations",
      name: "order_allocations",
      parentColumn: "order_id",
    },
  ],
  products: [
    { field: "recipe", name: "recipe_components", parentColumn: "product_id" },
  ],
  productionOrders: [
    {
      field: "inputs",
      name: "production_inputs",
      parentColumn: "production_order_id",
    },
  ],
  roastedStock: [
    { field: "inputs", name: "batch_inputs", parentColumn: "batch_id" },
    { field: "draws", name: "batch_draws", parentColumn: "batch_id" },
    { field: "history", name: "batch_events", parentColumn: "batch_id" },
  ],
};

const KINDS_WITH_ROASTERY_ID = new Set(["users", "customers"]);

/**
 * Describes each kind's table from PostgreSQL's catalog, so a new field needs
 * only its migration. Names come from the catalog, never from a request.
 */
export async function describeRecordTables(db) {
  const catalog = await db.introspection.getTables();

  function listColumns(tableName, excludedNames) {
    return catalog
      .find((table) => table.name === tableName)
      .columns.filter(({ name }) => !excludedNames.includes(name))
      .map(({ name, dataType }) => ({
        name,
        dataType,
        field: camelCase(name),
      }));
  }

  function describeTable(kind) {
    const name = snakeCase(kind);
    const columns = listColumns(name, ["roastery_id"]);
    const isComputed = ({ field }) => field in (COMPUTED_KEYS[kind] ?? {});
    return {
      kind,
      name,
      exposesRoasteryId: KINDS_WITH_ROASTERY_ID.has(kind),
      columns: columns.filter((column) => !isComputed(column)),
      keyColumns: columns.filter(isComputed),
      children: (CHILD_TABLES[kind] ?? []).map((child) => ({
        ...child,
        columns: listColumns(child.name, [
          "roastery_id",
          child.parentColumn,
          "position",
        ]),
      })),
    };
  }

  return Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, describeTable(kind)]),
  );
}
