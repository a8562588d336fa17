/** `database`, with `afterQuery` awaited after each of its queries. */
export function interceptQueries(database, afterQuery) {
  const db = database.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      await afterQuery();
      return result;
    },
  });
  return { ...database, db };
}
