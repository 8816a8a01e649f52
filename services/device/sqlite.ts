export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Executes one statement with positional parameters and returns its rows, if any. */
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  closeConnection(): Promise<void>;
}

export interface Sqlite {
  /** Opens or creates the database `fileName`. */
  openConnection(fileName: string): Promise<SqlConnection>;
}
