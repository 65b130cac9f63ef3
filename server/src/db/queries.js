import { hash } from 'node:crypto';
import { camelCase, memoize, zipObject } from 'es-toolkit';
import sql, { empty } from 'sql-template-tag';

export { sql };

const getStatementName = memoize((text) => hash('sha256', text, 'base64url'));
const getPropertyName = memoize(camelCase);

/**
 * Runs an `sql` template as a named prepared statement and returns its rows with camelCase keys.
 * Each distinct text is prepared once per connection, so pass a list as one array parameter.
 */
export async function queryRows(db, { text, values }) {
  const result = await db.query({ name: getStatementName(text), text, values, rowMode: 'array' });
  const propertyNames = result.fields.map((field) => getPropertyName(field.name));
  return result.rows.map((row) => zipObject(propertyNames, row));
}

/** Returns the first row, or null. */
export async function queryRow(db, statement) {
  const rows = await queryRows(db, statement);
  return rows[0] ?? null;
}

/** Returns the values of a statement that selects one column. */
export async function queryColumn(db, statement) {
  const rows = await queryRows(db, statement);
  return rows.map((row) => Object.values(row)[0]);
}

export async function executeStatement(db, statement) {
  await queryRows(db, statement);
}

/** Returns `AND column = value`, or an empty fragment when `value` is undefined. */
export function filterBy(column, value) {
  return value === undefined ? empty : sql`AND ${column} = ${value}`;
}

/** Returns a scalar subquery with the rows of `query`, so that a list shares one round trip. */
export function buildJsonArray(query) {
  return sql`(SELECT coalesce(json_agg(list_row), '[]') FROM (${query}) AS list_row)`;
}

/** Returns the rows of `query` through one JSON value, which parses faster than many wide rows. */
export async function queryJsonRows(db, query) {
  const { rows } = await queryRow(db, sql`SELECT ${buildJsonArray(query)} AS rows`);
  return rows;
}
