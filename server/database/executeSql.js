/**
 * Resolves to the rows of `query`, whose identifiers are snake_case already.
 * CamelCasePlugin would copy the whole query to convert them.
 */
export async function executeSql(db, query) {
  const { rows } = await db.executeQuery(query.compile(db.withoutPlugins()));
  return rows;
}
