import { type Column, type SQL, sql } from 'drizzle-orm';

/** Keeps a statement's parameter count under SQLite's limit of 32,766. */
const MAX_ROWS_PER_STATEMENT = 500;

/** The value that an upsert tried to insert into `column`. */
export function getExcludedValue(column: Column): SQL {
  return sql`excluded.${sql.identifier(column.name)}`;
}

/** Like `inArray`, with one parameter for any number of values. */
export function isOneOf(column: Column, values: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

export function splitIntoBatches<Row>(
  rows: readonly Row[],
  batchSize = MAX_ROWS_PER_STATEMENT,
): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / batchSize) }, (_, index) =>
    rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}
