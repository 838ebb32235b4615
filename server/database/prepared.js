import {CompiledQuery} from 'kysely';
import pg from 'pg';

const statementsByText = new Map();

const toCamelCase = (name) =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/**
 * Builds each row object once, from an array. By default pg builds one and
 * Kysely's plugin copies it, which takes four times as long for a wide row.
 */
function buildRow(names, values) {
  const row = {};
  for (let index = 0; index < names.length; index++)
    row[names[index]] = values[index];
  return row;
}

/** Sends statements declared with `prepared` by name, which Kysely can't do. */
export class PreparingClient extends pg.Client {
  query(text, ...rest) {
    const statement = statementsByText.get(text);
    return statement
      ? this.#executeStatement(statement, ...rest)
      : super.query(text, ...rest);
  }

  async #executeStatement(statement, values) {
    const result = await super.query(statement.config, values);
    // PostgreSQL rejects a prepared statement whose columns have changed.
    statement.columnNames ??= result.fields.map(({name}) => toCamelCase(name));
    result.rows = result.rows.map((row) =>
      buildRow(statement.columnNames, row),
    );
    return result;
  }
}

/**
 * Declares a statement that each connection plans once, for the busiest
 * queries. Returns `(db, ...values) => rows`, with columns in camelCase.
 */
export function prepared(text) {
  if (!statementsByText.has(text)) {
    const name = `stepwell_${statementsByText.size}`;
    statementsByText.set(text, {config: {name, text, rowMode: 'array'}});
  }
  return async (db, ...values) => {
    const query = CompiledQuery.raw(text, values);
    return (await db.withoutPlugins().executeQuery(query)).rows;
  };
}
