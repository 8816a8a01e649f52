import pLimit from 'p-limit';

import { getAdapter } from '@/services/device';
import type { ConnectionOptions, SqlValue } from '@/services/device/sqlite';

export interface SqlExecutor {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  runStatement(sql: string, params?: SqlValue[]): Promise<void>;
  executeScript(sql: string): Promise<void>;
}

export interface Database extends SqlExecutor {
  /** Runs `task` atomically. `task` must query through `transaction`: using the database deadlocks. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  closeDatabase(): Promise<void>;
}

/** Opens `fileName` behind a serial queue, so that no query joins another caller's transaction. */
export async function openDatabase(fileName: string, options?: ConnectionOptions): Promise<Database> {
  const connection = await getAdapter('sqlite').openConnection(fileName, options);
  try {
    await connection.executeScript(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000;',
    );
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
  const enqueueTask = pLimit(1);

  const executor: SqlExecutor = {
    queryRows: (sql, params) => connection.queryRows(sql, params),
    executeScript: (sql) => connection.executeScript(sql),
    async runStatement(sql, params) {
      await connection.queryRows(sql, params);
    },
  };

  async function runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>) {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await task(executor);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK itself fails.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    queryRows: (sql, params) => enqueueTask(() => executor.queryRows(sql, params)),
    runStatement: (sql, params) => enqueueTask(() => executor.runStatement(sql, params)),
    executeScript: (sql) => enqueueTask(() => executor.executeScript(sql)),
    runTransaction: (task) => enqueueTask(() => runTransaction(task)),
    closeDatabase: () => enqueueTask(() => connection.closeConnection()),
  };
}
