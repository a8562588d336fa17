import { KINDS, STORED_KINDS } from "@drumside/domain/records/kinds.js";
import { camelCase, snakeCase } from "change-case";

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

  function describeChildTable([field, [name, parentColumn]]) {
    const excludedNames = ["roastery_id", parentColumn, "position"];
    return {
      field,
      name,
      parentColumn,
      columns: listColumns(name, excludedNames),
    };
  }

  function describeTable(kind) {
    const {
      computedKeys = {},
      childTables = {},
      hasRoasteryId = false,
    } = KINDS[kind];
    const name = snakeCase(kind);
    const columns = listColumns(name, ["roastery_id"]);
    const isComputed = ({ field }) => field in computedKeys;
    return {
      kind,
      name,
      exposesRoasteryId: hasRoasteryId,
      columns: columns.filter((column) => !isComputed(column)),
      keyColumns: columns.filter(isComputed),
      children: Object.entries(childTables).map(describeChildTable),
    };
  }

  return Object.fromEntries(
    STORED_KINDS.map((kind) => [kind, describeTable(kind)]),
  );
}
