import { sql } from "kysely";
import pg from "pg";

// Kysely hands pg only a statement's text and values, so the text is marked.
const PREPARED_MARKER = "/* prepared */";

// Bounds a connection's memory: batches combine queries in many ways.
export const MAX_PREPARED_STATEMENTS = 200;

/** Names each marked statement, so that its connection parses and plans it once. */
export class PreparingClient extends pg.Client {
  #namesByText = new Map();

  query(text, ...rest) {
    const names = this.#namesByText;
    const isNew =
      typeof text === "string" &&
      text.startsWith(PREPARED_MARKER) &&
      !names.has(text);
    if (isNew && names.size < MAX_PREPARED_STATEMENTS) {
      names.set(text, `statement_${names.size}`);
    }
    const name = names.get(text);
    return super.query(name ? { name, text } : text, ...rest);
  }
}

/** Resolves to the rows of a frequent query whose best plan suits any values. */
export async function executePrepared(db, query) {
  const { rows } = await sql`${sql.raw(PREPARED_MARKER)} ${query}`.execute(db);
  return rows;
}
