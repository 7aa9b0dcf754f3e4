export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** The app's SQLite database. SQL must run on SQLite 3.9 (Android 7). */
export interface Database {
  /** Opens the file, creating it when it does not exist. */
  open(): Promise<void>;
  /**
   * Runs one statement outside a transaction. Android binds the parameters of
   * a SELECT as strings, so they cannot be null.
   */
  query<Row>(sql: string, parameters?: (string | number)[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, which rolls back if any fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
