/** iOS binds every number as a REAL. A column converts it, but an expression that needs an INTEGER must cast. */
export type SqlValue = string | number | null;

/** A database consists of its file name followed by each of these suffixes. */
export const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export interface SqlConnection {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Executes one statement with positional parameters and returns its rows, if any. */
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  closeConnection(): Promise<void>;
}

export interface ConnectionOptions {
  /** True for a database that the app can rebuild. It stays out of system backups. */
  isDerived?: boolean;
}

export interface Sqlite {
  /** Opens or creates the database `fileName`. */
  openConnection(fileName: string, options?: ConnectionOptions): Promise<SqlConnection>;
  /** Replaces the closed derived database `fileName` with the FileStore file `sourcePath`, which it may move. */
  installDatabase(sourcePath: string, fileName: string): Promise<void>;
  /** Deletes a closed database and its write-ahead log. A missing database is not an error. */
  deleteDatabase(fileName: string): Promise<void>;
}
