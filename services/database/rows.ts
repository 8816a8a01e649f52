import type { SqlValue } from '@/services/device/sqlite';

import type { SqlExecutor } from './connection';

/** Column values by column name. Table and column names must be constants, never user input. */
type Columns<Row> = { [Name in keyof Row]: SqlValue | boolean };

function getSqlValues<Row>(columns: Columns<Row>): SqlValue[] {
  return Object.values<SqlValue | boolean>(columns).map((value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
}

export function insertRow<Row>(executor: SqlExecutor, table: string, row: Columns<Row>): Promise<void> {
  const names = Object.keys(row);
  const placeholders = names.map(() => '?').join(', ');
  return executor.runStatement(
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${placeholders})`,
    getSqlValues(row),
  );
}

export function updateRow<Row>(
  executor: SqlExecutor,
  table: string,
  id: string,
  changes: Columns<Row>,
): Promise<void> {
  const assignments = Object.keys(changes)
    .map((name) => `${name} = ?`)
    .join(', ');
  return executor.runStatement(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
    ...getSqlValues(changes),
    id,
  ]);
}
