import { sql } from "kysely";
import pg from "pg";

// Kysely hands pg only a statement's text and values, so the text is marked.
const PREPARED_MARKER = "/* prepared */";

// Bounds a connection's memory: batches combine queries in many ways.
export const MAX_PREPARED_STATEMENTS = 200;

// A plan that was cached while a table was small scans it once for each key,
// until the next ANALYZE. Longer lists get a plan for the current size.
export const MAX_PREPARED_LIST_LENGTH = 50;

const isLongList = (value) =>
  Array.isArray(value) && value.length > MAX_PREPARED_LIST_LENGTH;

/** Names each marked statement, so that its connection parses and plans it once. */
export class PreparingClient extends pg.Client {
  #namesByText = new Map();

  query(text, values, callback) {
    const isMarked =
      typeof text === "string" && text.startsWith(PREPARED_MARKER);
    const name = isMarked && !values.some(isLongList) && this.#assignName(text);
    return super.query(name ? { name, text } : text, values, callback);
  }

  /** Returns undefined for a new statement once the connection is full. */
  #assignName(text) {
    const names = this.#namesByText;
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) {
      names.set(text, `statement_${names.size}`);
    }
    return names.get(text);
  }
}

/**
 * Resolves to the rows of a frequent query whose best plan suits any values.
 * Its identifiers are snake_case: CamelCasePlugin would copy the whole query.
 */
export async function executePrepared(db, query) {
  const marked = sql`${sql.raw(PREPARED_MARKER)} ${query}`;
  const { rows } = await db.executeQuery(marked.compile(db.withoutPlugins()));
  return rows;
}
