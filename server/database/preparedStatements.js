// Bounds a connection's memory: batches combine queries in many ways.
export const MAX_PREPARED_STATEMENTS = 200;

// A plan that was cached while a table was small scans it once for each key,
// until the next ANALYZE. Longer lists get a plan for the current size.
export const MAX_PREPARED_LIST_LENGTH = 50;

const isLongList = (value) =>
  Array.isArray(value) && value.length > MAX_PREPARED_LIST_LENGTH;

/** Returns undefined for a statement that is not to be prepared. */
function getStatementName(namesByText, text, values) {
  if (values.some(isLongList)) return undefined;
  if (!namesByText.has(text) && namesByText.size < MAX_PREPARED_STATEMENTS) {
    namesByText.set(text, `statement_${namesByText.size}`);
  }
  return namesByText.get(text);
}

/**
 * Adapts `pool` for Kysely, which has no prepared statements. pg parses and
 * plans a named statement once for each connection.
 */
export function createPreparingPool(pool) {
  const namesByClient = new WeakMap();
  pool.on("connect", (client) => namesByClient.set(client, new Map()));
  return {
    async connect() {
      const client = await pool.connect();
      return {
        query(text, values) {
          const name = getStatementName(
            namesByClient.get(client),
            text,
            values,
          );
          return client.query({ name, text, values });
        },
        release: () => client.release(),
      };
    },
  };
}
