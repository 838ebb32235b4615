import {CompiledQuery} from 'kysely';
import pg from 'pg';

const statementNames = new Map();

/** Sends statements declared with `prepared` by name, which Kysely can't do. */
export class PreparingClient extends pg.Client {
  query(text, ...rest) {
    const name = statementNames.get(text);
    return super.query(name ? {name, text} : text, ...rest);
  }
}

/**
 * Declares a statement that each connection plans once, for the busiest
 * queries. Returns `(db, ...values) => rows`, with columns in camelCase.
 */
export function prepared(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `stepwell_${statementNames.size}`);
  }
  return async (db, ...values) =>
    (await db.executeQuery(CompiledQuery.raw(text, values))).rows;
}
